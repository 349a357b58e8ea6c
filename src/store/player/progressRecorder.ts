import type { ContentCard } from '@remanso/core/model/catalog';
import { isComplete, sessionThresholdSec } from '@remanso/core/rules/playback';
import { getPercentPlayed, isActive } from '@remanso/core/rules/playbackState';
import {
  extendSession,
  getSessionTotals,
  type ActiveSession,
} from '../../services/player/activeSession';
import type {
  PlaybackController,
  PlayerEventListener,
} from '../../services/player/playbackController';
import { recordProgress } from '../practice/actions';
import { selectClockOffset } from '../practice/selectors';
import type { AppThunk } from '../types';

const SAVE_INTERVAL_SEC = 10;

interface ProgressRecorder {
  handleEvent: PlayerEventListener;
  /** Does nothing before the first second is played, or when nothing has changed. */
  saveProgress(): void;
}

export const createProgressRecorder =
  (
    card: ContentCard,
    controller: PlaybackController,
  ): AppThunk<ProgressRecorder> =>
  (dispatch, getState, { device: { clock } }) => {
    let session: ActiveSession | undefined;
    let countedSec = 0;
    let lastSaved = { secondsPlayed: 0, percent: 0 };

    const saveProgress = (): void => {
      const state = controller.getState();
      const { durationSec, positionSec, secondsPlayed } = state;
      const percent = getPercentPlayed(state);
      const hasChanged =
        percent !== lastSaved.percent ||
        secondsPlayed !== lastSaved.secondsPlayed;
      if (!session || !hasChanged) {
        return;
      }
      lastSaved = { secondsPlayed, percent };
      const meetsThreshold =
        session.secondsPlayed >= sessionThresholdSec(durationSec);
      dispatch(
        recordProgress({
          card,
          positionSec,
          percent,
          completed: isComplete(percent),
          session: meetsThreshold ? getSessionTotals(session) : undefined,
        }),
      );
    };

    const handleEvent: PlayerEventListener = (_event, state) => {
      if (state.secondsPlayed > countedSec) {
        session = extendSession(
          session,
          state.secondsPlayed - countedSec,
          clock,
          selectClockOffset(getState()),
        );
        countedSec = state.secondsPlayed;
      }
      const hasJustCompleted =
        isComplete(getPercentPlayed(state)) && !isComplete(lastSaved.percent);
      const isSaveDue =
        state.secondsPlayed - lastSaved.secondsPlayed >= SAVE_INTERVAL_SEC;
      if (isSaveDue || hasJustCompleted || !isActive(state)) {
        saveProgress();
      }
    };

    return { handleEvent, saveProgress };
  };
