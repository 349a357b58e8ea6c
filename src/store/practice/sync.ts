import { RECORD_KINDS, type RecordLists } from '@remanso/core/model/practice';
import { byKind } from '@remanso/core/rules/records';
import type { Extra } from '../../services/extra';
import { errorCode } from '../../services/http/RequestError';
import { PracticeService } from '../../services/practice/PracticeService';
import { cardsReceived } from '../catalog/cardsSlice';
import type { AppThunk, RootState } from '../types';
import { sizeOf } from './layers';
import {
  batchAnswered,
  changesPulled,
  clockCompared,
  syncFailed,
} from './practiceSlice';

const BATCH_LENGTH = 100;
const UNTRACKED = { track: false };

const { pushPractice, pullPractice } = PracticeService.endpoints;

/** One request, which gives the backend's time. */
type Step = AppThunk<Promise<string>>;

const push: Step = async (dispatch, getState, { device }) => {
  const { queue } = getState().practice;
  const batch = byKind(kind =>
    Object.values(queue[kind]).slice(0, BATCH_LENGTH),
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

const pull: Step = async (dispatch, getState) => {
  const { cursor } = getState().practice.recent;
  const changes = await dispatch(
    pullPractice.initiate(cursor, UNTRACKED),
  ).unwrap();
  dispatch(cardsReceived(changes.cards));
  dispatch(changesPulled(changes));
  return changes.now;
};

const nextStep = ({ practice }: RootState): Step | undefined => {
  if (sizeOf(practice.queue) > 0) {
    return push;
  }
  return practice.behind ? pull : undefined;
};

/** One account's requests go one at a time, so that no reply overtakes another. */
const running = new WeakMap<Extra, Promise<boolean>>();

const takeSteps: AppThunk<Promise<boolean>> = async (
  dispatch,
  getState,
  extra,
) => {
  const { clock, crashes } = extra.device;
  try {
    for (let step = nextStep(getState()); step; step = nextStep(getState())) {
      const sentAt = clock.now();
      const backendTime = Date.parse(await dispatch(step));
      dispatch(clockCompared({ sentAt, backendTime, answeredAt: clock.now() }));
    }
    return true;
  } catch (error) {
    const code = errorCode(error) ?? 'unavailable';
    if (code !== 'offline' && code !== getState().practice.failure?.code) {
      crashes.record(new Error(`Sync failed: ${code}`));
    }
    dispatch(syncFailed({ code }));
    return false;
  } finally {
    running.delete(extra);
  }
};

/** Sends the queue, then fetches what is new. Resolves to whether it got through. */
export const flushPractice =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState, extra) => {
    if (!running.has(extra) && nextStep(getState())) {
      // It starts a moment later, so that its own dispatches find it running.
      running.set(
        extra,
        Promise.resolve().then(() => dispatch(takeSteps)),
      );
    }
    return running.get(extra) ?? true;
  };
