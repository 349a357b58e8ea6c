import type { ContentCard } from '@remanso/core/model/catalog';
import type { Goal } from '@remanso/core/model/goals';
import type {
  PlaybackProgress,
  PracticeSession,
  RecordKind,
} from '@remanso/core/model/practice';
import { minutesOf } from '@remanso/core/rules/playback';
import { continueRowOf } from '@remanso/core/rules/practice';
import { localDateOf } from '@remanso/core/rules/weeks';
import clamp from 'lodash/clamp';
import { cardsReceived, selectCard } from '../catalog/cardsSlice';
import type { AppThunk } from '../types';
import { recordsQueued } from './practiceSlice';
import {
  selectClockOffset,
  selectIsSaved,
  selectProgress,
  selectRecord,
} from './selectors';

export { flushPractice } from './sync';

/** One sitting's totals so far. */
export type Sitting = Pick<
  PracticeSession,
  'id' | 'startedAt' | 'timeZone' | 'secondsPlayed' | 'updatedAt'
>;

export interface ProgressReport {
  card: ContentCard;
  positionSec: number;
  percent: number;
  completed: boolean;
  session?: Sitting;
}

const backendTime: AppThunk<number> = (_dispatch, getState, { device }) =>
  device.clock.now() + selectClockOffset(getState());

/** Later than the record's last stamp, even if the clock has been set back. */
const nextStamp =
  (kind: RecordKind, key: string): AppThunk<string> =>
  (dispatch, getState) => {
    const last = selectRecord(getState(), kind, key)?.updatedAt;
    const earliest = last ? Date.parse(last) + 1 : 0;
    return new Date(Math.max(dispatch(backendTime), earliest)).toISOString();
  };

const keepCard =
  (card: ContentCard): AppThunk =>
  (dispatch, getState) => {
    if (!selectCard(getState(), card.id)) {
      dispatch(cardsReceived([card]));
    }
  };

const sessionOf = (card: ContentCard, sitting: Sitting): PracticeSession => {
  const secondsPlayed = Math.round(sitting.secondsPlayed);
  return {
    ...sitting,
    contentId: card.id,
    localDate: localDateOf(sitting.startedAt),
    secondsPlayed,
    minutes: minutesOf(secondsPlayed),
    benefits: card.benefits,
    deleted: false,
  };
};

export const recordProgress =
  ({
    card,
    positionSec,
    percent,
    completed,
    session,
  }: ProgressReport): AppThunk =>
  (dispatch, getState) => {
    const updatedAt = dispatch(nextStamp('progress', card.id));
    const completes =
      completed && !selectProgress(getState(), card.id)?.completedAt;
    dispatch(keepCard(card));
    dispatch(
      recordsQueued({
        progress: [
          {
            contentId: card.id,
            row: continueRowOf(card),
            positionSec: Math.floor(positionSec),
            percent: clamp(percent, 0, 100),
            completedAt: completes ? updatedAt : null,
            updatedAt,
          },
        ],
        sessions: session && [sessionOf(card, session)],
      }),
    );
  };

/** Takes the item back to its start. A completion stays. */
export const removeFromContinue =
  (contentId: string): AppThunk =>
  (dispatch, getState) => {
    const start: PlaybackProgress = {
      contentId,
      // Only a course is in a row with no progress of its own.
      row: selectProgress(getState(), contentId)?.row ?? 'learning',
      positionSec: 0,
      percent: 0,
      completedAt: null,
      updatedAt: dispatch(nextStamp('progress', contentId)),
    };
    dispatch(recordsQueued({ progress: [start] }));
  };

export const toggleSaved =
  (card: ContentCard): AppThunk =>
  (dispatch, getState) => {
    const saved = !selectIsSaved(getState(), card.id);
    const updatedAt = dispatch(nextStamp('saves', card.id));
    dispatch(keepCard(card));
    dispatch(
      recordsQueued({ saves: [{ contentId: card.id, saved, updatedAt }] }),
    );
  };

export const deleteSession = (
  session: PracticeSession,
): ReturnType<typeof recordsQueued> =>
  recordsQueued({ sessions: [{ ...session, deleted: true }] });

export const setGoal =
  (goal: Goal): AppThunk =>
  dispatch => {
    const setOn = localDateOf(dispatch(backendTime));
    const updatedAt = dispatch(nextStamp('goals', setOn));
    dispatch(recordsQueued({ goals: [{ ...goal, setOn, updatedAt }] }));
  };
