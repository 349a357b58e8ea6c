import { isActive } from '@remanso/core/rules/playbackState';
import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import type { PlaybackController } from '../../services/player/playbackController';
import { usePlaybackState } from './usePlaybackState';
import { usePlayerEvents } from './usePlayerEvents';

const IDLE_TIMEOUT_MS = 4000;

interface ControlsVisibility {
  isVisible: boolean;
  toggleVisibility(): void;
  /** Keeps the controls visible from now on. */
  disableAutoHide(): void;
}

/** Hides the full-screen controls after `IDLE_TIMEOUT_MS` of playback without input. */
export const useControlsVisibility = (
  controller: PlaybackController,
): ControlsVisibility => {
  const isPlaybackActive = usePlaybackState(controller, isActive);
  const [isIdle, setIsIdle] = useState(false);
  const [autoHide, setAutoHide] = useState(true);
  const [restartTimeout] = useState(() =>
    debounce(() => setIsIdle(true), IDLE_TIMEOUT_MS),
  );

  const showControls = (): void => {
    setIsIdle(false);
    restartTimeout();
  };

  usePlayerEvents(controller, ({ type }) => {
    if (type === 'play' || type === 'seek') {
      showControls();
    }
  });
  useEffect(() => {
    restartTimeout();
    return restartTimeout.cancel;
  }, [restartTimeout]);

  return {
    isVisible: !isIdle || !isPlaybackActive || !autoHide,
    toggleVisibility: isIdle ? showControls : () => setIsIdle(true),
    disableAutoHide: () => setAutoHide(false),
  };
};
