import type { PlaybackState, PlayerEvent } from '@remanso/core/model/playback';
import { applyPlayerEvent } from '@remanso/core/rules/playbackState';
import {
  getFadeOutVolume,
  isSleepTimerDue,
} from '@remanso/core/rules/sleepTimer';
import clamp from 'lodash/clamp';
import type { Clock } from '../../types/device';

const SKIP_SEC = 15;

/** The commands that the video and audio libraries have in common. */
export interface MediaAdapter {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** `volume` is from 0 to 1. */
  setVolume(volume: number): void;
}

export type PlayerEventListener = (
  event: PlayerEvent,
  state: PlaybackState,
) => void;

/**
 * Holds one item's playback state outside React, so a tick renders only the
 * components whose selected value changed.
 */
export interface PlaybackController extends Omit<MediaAdapter, 'setVolume'> {
  skipBackward(): void;
  skipForward(): void;
  getState(): PlaybackState;
  dispatch(event: PlayerEvent): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: PlayerEventListener): () => void;
  /** `adapter` must be at full volume. Returns the detach function. */
  attachMedia(adapter: MediaAdapter): () => void;
}

export const createPlaybackController = (
  clock: Clock,
  initialState: PlaybackState,
): PlaybackController => {
  const listeners = new Set<PlayerEventListener>();
  let state = initialState;
  let media: MediaAdapter | undefined;
  let mediaVolume = 1;

  // Runs on each event, because Android suspends JS timers while the screen is locked.
  const applySleepTimer = (): void => {
    if (isSleepTimerDue(state)) {
      dispatch({ type: 'sleepTimerExpired' });
      media?.pause();
    }
    // On iOS, setting the volume resumes a video that the system has paused.
    const volume = getFadeOutVolume(state);
    if (state.playing && volume !== mediaVolume) {
      mediaVolume = volume;
      media?.setVolume(volume);
    }
  };

  const dispatch = (event: PlayerEvent): void => {
    state = applyPlayerEvent(state, event, clock.elapsed());
    applySleepTimer();
    listeners.forEach(listener => listener(event, state));
  };

  const seekTo = (targetSec: number): void => {
    const positionSec = clamp(targetSec, 0, state.durationSec);
    dispatch({ type: 'seek', positionSec });
    media?.seekTo(positionSec);
  };

  return {
    dispatch,
    seekTo,
    skipBackward: () => seekTo(state.positionSec - SKIP_SEC),
    skipForward: () => seekTo(state.positionSec + SKIP_SEC),
    getState: () => state,
    play() {
      if (state.ended) {
        seekTo(0);
      }
      dispatch({ type: 'play' });
      media?.play();
    },
    pause() {
      media?.pause();
      dispatch({ type: 'pause' });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    attachMedia(adapter) {
      media = adapter;
      mediaVolume = 1;
      return () => {
        media = undefined;
      };
    },
  };
};
