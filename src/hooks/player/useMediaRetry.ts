import { isActive } from '@remanso/core/rules/playbackState';
import { useRef } from 'react';
import type { PlaybackController } from '../../services/player/playbackController';
import { selectIsOnline } from '../../store/connection/selectors';
import { useDevice } from '../useDevice';
import { useAppStore } from '../useStore';
import { usePlayerEvents } from './usePlayerEvents';

const MAX_RETRIES = 2;
/** The failure count resets after this much playback without a failure. */
const RETRY_RESET_SEC = 10;

interface RetryOptions {
  isUrlExpired(): boolean;
  reloadStream(): void;
  onRetriesExhausted(): void;
}

/** Reloads failed or expired media. While playback is paused, the reload waits for the next `play`. */
export const useMediaRetry = (
  controller: PlaybackController,
  { isUrlExpired, reloadStream, onRetriesExhausted }: RetryOptions,
): void => {
  const { crashes } = useDevice();
  const store = useAppStore();
  const failedWhilePaused = useRef(false);
  const failureCount = useRef(0);
  const lastFailurePlayedSec = useRef(0);

  const handlePlay = (): void => {
    failureCount.current = 0;
    if (failedWhilePaused.current || isUrlExpired()) {
      failedWhilePaused.current = false;
      reloadStream();
    }
  };

  const handleFailure = (reason: string): void => {
    if (!isUrlExpired() && selectIsOnline(store.getState())) {
      crashes.record(new Error(`Media playback failed: ${reason}`));
    }
    const state = controller.getState();
    if (!isActive(state)) {
      failedWhilePaused.current = true;
      return;
    }
    if (state.secondsPlayed - lastFailurePlayedSec.current >= RETRY_RESET_SEC) {
      failureCount.current = 0;
    }
    lastFailurePlayedSec.current = state.secondsPlayed;
    failureCount.current += 1;
    if (failureCount.current > MAX_RETRIES) {
      onRetriesExhausted();
    } else {
      reloadStream();
    }
  };

  usePlayerEvents(controller, event => {
    if (event.type === 'play') {
      handlePlay();
    } else if (event.type === 'failed') {
      handleFailure(event.reason);
    }
  });
};
