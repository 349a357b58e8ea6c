import { isActive } from '@remanso/core/rules/playbackState';
import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import type { PlaybackController } from '../../services/player/playbackController';
import { selectIsOnline } from '../../store/connection/selectors';
import { useAppSelector } from '../useStore';

const STALL_TIMEOUT_MS = 20_000;
const OFFLINE_STALL_TIMEOUT_MS = 3000;

/** Native players can buffer indefinitely without an error. Dispatches `failed` when the position stops advancing. */
export const useStallWatchdog = (controller: PlaybackController): void => {
  const isOnline = useAppSelector(selectIsOnline);
  const timeoutMs = isOnline ? STALL_TIMEOUT_MS : OFFLINE_STALL_TIMEOUT_MS;

  useEffect(() => {
    const reason = `no progress for ${timeoutMs} ms`;
    const restartTimeout = debounce(
      () => controller.dispatch({ type: 'failed', reason }),
      timeoutMs,
    );
    let previous = controller.getState();
    if (isActive(previous)) {
      restartTimeout();
    }
    const unsubscribe = controller.subscribe((event, state) => {
      if (!isActive(state)) {
        restartTimeout.cancel();
      } else if (
        event.type === 'loading' ||
        !isActive(previous) ||
        state.positionSec !== previous.positionSec
      ) {
        restartTimeout();
      }
      previous = state;
    });
    return () => {
      unsubscribe();
      restartTimeout.cancel();
    };
  }, [controller, timeoutMs]);
};
