import type { DayTotals, LocalDate } from '@remanso/core/model/goals';
import {
  RECORD_KEYS,
  RECORD_KINDS,
  type PracticeChanges,
  type PracticeRecords,
  type RecordKind,
} from '@remanso/core/model/practice';
import { byKind } from '@remanso/core/rules/records';
import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';

export type RecordSets = {
  [Kind in RecordKind]: Record<string, PracticeRecords[Kind]>;
};

/** A part of the phone's copy of what the backend holds. */
export interface Layer {
  records: RecordSets;
  days: DayTotals;
  /** Earlier days are known by their totals alone. */
  sessionsFrom: LocalDate;
  /** Where the next pull starts. Null until the first one. */
  cursor: number | null;
  /** The cursor of the layer under it. */
  base: number | null;
}

export const NO_RECORDS: RecordSets = byKind(() => ({}));

export const sizeOf = (records: RecordSets): number =>
  sumBy(RECORD_KINDS, kind => Object.keys(records[kind]).length);

export const layerOver = (under?: Layer): Layer => ({
  records: NO_RECORDS,
  days: {},
  sessionsFrom: under?.sessionsFrom ?? '',
  cursor: under?.cursor ?? null,
  base: under?.cursor ?? null,
});

/** Returns `lower` itself if `upper` is empty, which keeps memoized selectors valid. */
const mergeEntries = <T extends object>(lower: T, upper: T): T =>
  isEmpty(upper) ? lower : { ...lower, ...upper };

/** Records in `upper` replace those in `lower`: the backend has already resolved conflicts. */
const mergeLayers = (lower: Layer, upper: Omit<Layer, 'base'>): Layer => ({
  records: byKind(kind =>
    mergeEntries(lower.records[kind], upper.records[kind]),
  ) as RecordSets,
  days: mergeEntries(lower.days, upper.days),
  sessionsFrom: upper.sessionsFrom,
  cursor: upper.cursor,
  base: lower.base,
});

export const withChanges = (layer: Layer, changes: PracticeChanges): Layer =>
  mergeLayers(layer, {
    ...changes,
    records: byKind(kind =>
      keyBy(changes[kind], RECORD_KEYS[kind]),
    ) as RecordSets,
  });

/** Sessions that have grown old are left out, which keeps the archive bounded. */
export const foldInto = (archive: Layer, recent: Layer): Layer => {
  const folded = mergeLayers(archive, recent);
  folded.records.sessions = pickBy(
    folded.records.sessions,
    session => session.localDate >= folded.sessionsFrom,
  );
  return folded;
};
