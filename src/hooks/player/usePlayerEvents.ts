import { useEffect, useEffectEvent } from 'react';
import type {
  PlaybackController,
  PlayerEventListener,
} from '../../services/player/playbackController';

/** Calls `listener` synchronously for each event, without rendering. */
export const usePlayerEvents = (
  controller: PlaybackController,
  listener: PlayerEventListener,
): void => {
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => controller.subscribe((event, state) => handleEvent(event, state)),
    [controller],
  );
};
