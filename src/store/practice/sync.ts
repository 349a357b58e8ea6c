import { RECORD_KINDS, type RecordLists } from '@remanso/core/model/practice';
import { byKind } from '@remanso/core/rules/records';
import type { Extra } from '../../services/extra';
import { errorCode } from '../../services/http/RequestError';
import { PracticeService } from '../../services/practice/PracticeService';
import { cardsReceived } from '../catalog/cardsSlice';
import type { AppThunk, RootState } from '../types';
import { cacheLibrary } from './cacheLibrary';
import { sizeOf } from './layers';
import {
  batchAnswered,
  changesPulled,
  clockCompared,
  syncFailed,
} from './practiceSlice';

const BATCH_SIZE = 100;
const UNTRACKED = { track: false };

const { pushPractice, pullPractice } = PracticeService.endpoints;

/** Sends one request and resolves to the backend's time. */
type SyncRequest = AppThunk<Promise<string>>;

const pushBatch: SyncRequest = async (dispatch, getState, { device }) => {
  const { queue } = getState().practice;
  const batch = byKind(kind =>
    Object.values(queue[kind]).slice(0, BATCH_SIZE),
  ) as RecordLists;
  const reply = await dispatch(
    pushPractice.initiate(batch, UNTRACKED),
  ).unwrap();
  dispatch(batchAnswered({ batch, reply }));
  for (const kind of RECORD_KINDS) {
    for (const result of reply[kind]) {
      if (result.status === 'refused') {
        const { message } = result.error;
        device.crashes.record(new Error(`Sync refused ${kind}: ${message}`));
      }
    }
  }
  return reply.now;
};

const pullChanges: SyncRequest = async (dispatch, getState) => {
  const { cursor } = getState().practice.recent;
  const changes = await dispatch(
    pullPractice.initiate(cursor, UNTRACKED),
  ).unwrap();
  dispatch(cardsReceived(changes.cards));
  dispatch(changesPulled(changes));
  dispatch(cacheLibrary());
  return changes.now;
};

const getNextRequest = ({ practice }: RootState): SyncRequest | undefined => {
  if (sizeOf(practice.queue) > 0) {
    return pushBatch;
  }
  return practice.behind ? pullChanges : undefined;
};

/** Reports the first of a run of equal failures. Being offline is expected, so it is not reported. */
const handleFailure =
  (error: unknown): AppThunk =>
  (dispatch, getState, { device }) => {
    const code = errorCode(error) ?? 'unavailable';
    if (code !== 'offline' && code !== getState().practice.failure?.code) {
      device.crashes.record(
        error instanceof Error ? error : new Error(`Sync failed: ${code}`),
      );
    }
    dispatch(syncFailed({ code }));
  };

/** At most one sync per account, so that responses apply in request order. */
const activeSyncs = new WeakMap<Extra, Promise<boolean>>();

const runSync: AppThunk<Promise<boolean>> = async (
  dispatch,
  getState,
  extra,
) => {
  const { clock } = extra.device;
  try {
    let request = getNextRequest(getState());
    while (request) {
      const sentAt = clock.now();
      const backendTime = Date.parse(await dispatch(request));
      dispatch(clockCompared({ sentAt, backendTime, answeredAt: clock.now() }));
      request = getNextRequest(getState());
    }
    return true;
  } catch (error) {
    dispatch(handleFailure(error));
    return false;
  } finally {
    activeSyncs.delete(extra);
  }
};

/** Pushes the queue, then pulls remote changes. Resolves to false if a request failed. */
export const flushPractice =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState, extra) => {
    if (!activeSyncs.has(extra) && getNextRequest(getState())) {
      // Deferred by a microtask, so that the sync is registered before its first dispatch.
      activeSyncs.set(
        extra,
        Promise.resolve().then(() => dispatch(runSync)),
      );
    }
    return activeSyncs.get(extra) ?? true;
  };
