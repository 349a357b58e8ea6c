import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type {
  ContinueRow,
  PlaybackProgress,
  PracticeRecords,
  RecordKind,
} from '@remanso/core/model/practice';
import { newestFirst, unfinishedIn } from '@remanso/core/rules/practice';
import { mergeRecords } from '@remanso/core/rules/records';
import mapValues from 'lodash/mapValues';
import type { RootState } from '../types';
import { confirmedRecord } from './practiceSlice';

// The same two versions give the same object, so that nothing renders twice.
const merged: typeof mergeRecords = weakMapMemoize(mergeRecords);

/** A record as the backend will hold it once the queue has synced. */
export const selectRecord = <Kind extends RecordKind>(
  { practice }: RootState,
  kind: Kind,
  key: string,
): PracticeRecords[Kind] | undefined => {
  const confirmed = confirmedRecord(practice, kind, key);
  const queued: PracticeRecords[Kind] | undefined = practice.queue[kind][key];
  return queued ? merged(kind, confirmed, queued) : confirmed;
};

const selectorOfAll = <Kind extends RecordKind>(
  kind: Kind,
): ((state: RootState) => PracticeRecords[Kind][]) => {
  type ByKey = Record<string, PracticeRecords[Kind]>;
  return createSelector(
    ({ practice }: RootState): ByKey => practice.archive.records[kind],
    ({ practice }: RootState): ByKey => practice.recent.records[kind],
    ({ practice }: RootState): ByKey => practice.queue[kind],
    (archive, recent, queue) => {
      const all = { ...archive, ...recent };
      const queued = mapValues(queue, (record, key) =>
        merged(kind, all[key], record),
      );
      return Object.values(Object.assign(all, queued));
    },
  );
};

const selectAllProgress = selectorOfAll('progress');
const selectSaves = selectorOfAll('saves');
export const selectGoals = selectorOfAll('goals');

/** The recent ones, and the deleted among them. */
export const selectSessions = selectorOfAll('sessions');

export const selectProgress = (
  state: RootState,
  contentId: string,
): PlaybackProgress | undefined => selectRecord(state, 'progress', contentId);

export const selectUnfinished = createSelector(
  (_state: RootState, row: ContinueRow) => row,
  selectAllProgress,
  unfinishedIn,
);

export const selectIsSaved = (state: RootState, contentId: string): boolean =>
  selectRecord(state, 'saves', contentId)?.saved ?? false;

export const selectSavedIds = createSelector(selectSaves, saves =>
  saves
    .filter(save => save.saved)
    .sort(newestFirst)
    .map(save => save.contentId),
);

/** Milliseconds to add to the phone's time to get the backend's. */
export const selectClockOffset = (state: RootState): number =>
  state.practice.clockOffset;

/** Changes each time the backend acknowledges a completion. */
export const selectCompletionsSynced = (state: RootState): number =>
  state.practice.completions;
