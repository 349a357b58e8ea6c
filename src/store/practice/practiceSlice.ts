import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import {
  RECORD_KINDS,
  type PracticeChanges,
  type PracticeRecords,
  type RecordKind,
  type RecordLists,
  type SyncReply,
} from '@remanso/core/model/practice';
import { keyOf, mergeRecords } from '@remanso/core/rules/records';
import clamp from 'lodash/clamp';
import type { RequestError } from '../../services/http/RequestError';
import {
  foldInto,
  layerOver,
  NO_RECORDS,
  sizeOf,
  withChanges,
  type Layer,
  type RecordSets,
} from './layers';

const MAX_RECENT_RECORDS = 100;

export interface PracticeState {
  /** Written on this phone, and not yet answered by the backend. */
  queue: RecordSets;
  /** The backend's records that came since the archive was last written. */
  recent: Layer;
  /** The rest of them: large, and so seldom written. */
  archive: Layer;
  /** The backend's clock less the phone's, in milliseconds. */
  clockOffset: number;
  /** How many replies have acknowledged a completion since launch. */
  completions: number;
  /** The backend may hold changes that this phone lacks. */
  behind: boolean;
  /** The account's revision in the last reply. */
  revision: number;
  /** Why the last request failed, until one succeeds. */
  failure: RequestError | null;
}

type RoundTrip = Record<'sentAt' | 'backendTime' | 'answeredAt', number>;

const initialState: PracticeState = {
  queue: NO_RECORDS,
  recent: layerOver(),
  archive: layerOver(),
  clockOffset: 0,
  completions: 0,
  behind: true,
  revision: 0,
  failure: null,
};

export const confirmedRecord = <Kind extends RecordKind>(
  { recent, archive }: PracticeState,
  kind: Kind,
  key: string,
): PracticeRecords[Kind] | undefined =>
  recent.records[kind][key] ?? archive.records[kind][key];

const put = <Kind extends RecordKind>(
  sets: RecordSets,
  kind: Kind,
  record: PracticeRecords[Kind],
): void => {
  Object.assign(sets[kind], { [keyOf(kind, record)]: record });
};

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    recordsQueued({ queue }, { payload }: PayloadAction<Partial<RecordLists>>) {
      for (const kind of RECORD_KINDS) {
        for (const record of payload[kind] ?? []) {
          const waiting = queue[kind][keyOf(kind, record)];
          put(queue, kind, mergeRecords(kind, waiting, record));
        }
      }
    },

    batchAnswered(
      state,
      { payload }: PayloadAction<{ batch: RecordLists; reply: SyncReply }>,
    ) {
      const { batch, reply } = payload;
      const before = original(state)!;
      for (const kind of RECORD_KINDS) {
        batch[kind].forEach((record, index) => {
          const key = keyOf(kind, record);
          if (reply[kind][index]!.status === 'accepted') {
            const known = confirmedRecord(before, kind, key);
            put(state.recent.records, kind, mergeRecords(kind, known, record));
          }
          // A record that changed while the batch was away is sent again.
          if (before.queue[kind][key] === record) {
            delete state.queue[kind][key];
          }
        });
      }
      if (batch.progress.some(progress => progress.completedAt)) {
        state.completions += 1;
      }
      // A gap is another phone's write, and a deletion may change an old day's total.
      state.behind ||=
        reply.revision !== state.revision + 1 ||
        batch.sessions.some(session => session.deleted);
      state.revision = reply.revision;
      state.failure = null;
    },

    changesPulled(draft, { payload }: PayloadAction<PracticeChanges>) {
      const state = {
        ...original(draft)!,
        behind: payload.more,
        revision: payload.cursor,
        failure: null,
      };
      const isUnchanged =
        !payload.fresh &&
        payload.cursor === state.recent.cursor &&
        payload.sessionsFrom === state.recent.sessionsFrom;
      if (isUnchanged) {
        return state;
      }
      const { archive, recent: earlier } = payload.fresh ? initialState : state;
      const recent = withChanges(earlier, payload);
      if (sizeOf(recent.records) <= MAX_RECENT_RECORDS && !payload.fresh) {
        return { ...state, recent };
      }
      const folded = foldInto(archive, recent);
      return { ...state, archive: folded, recent: layerOver(folded) };
    },

    pullWanted(state) {
      state.behind = true;
    },

    syncFailed(state, { payload }: PayloadAction<RequestError>) {
      state.failure = payload;
    },

    /** The offset moves only as far as a round trip proves it wrong. */
    clockCompared(state, { payload }: PayloadAction<RoundTrip>) {
      const { sentAt, backendTime, answeredAt } = payload;
      state.clockOffset = clamp(
        state.clockOffset,
        backendTime - answeredAt,
        backendTime - sentAt,
      );
    },

    practiceRestored: (
      state,
      { payload }: PayloadAction<Partial<PracticeState>>,
    ) => ({ ...state, ...payload }),

    /** The layers are stored apart, so one may have been lost or left behind. */
    layersChecked(state) {
      if (state.recent.base !== state.archive.cursor) {
        state.recent = layerOver(state.archive);
      }
    },
  },
});

export const {
  recordsQueued,
  batchAnswered,
  changesPulled,
  pullWanted,
  syncFailed,
  clockCompared,
  practiceRestored,
  layersChecked,
} = practiceSlice.actions;
