import type { PlaybackState } from '@remanso/core/model/playback';
import { useSyncExternalStore } from 'react';
import type { PlaybackController } from '../../services/player/playbackController';

/** Re-renders the component only when the result of `selector` changes. */
export const usePlaybackState = <T>(
  controller: PlaybackController,
  selector: (state: PlaybackState) => T,
): T =>
  useSyncExternalStore(controller.subscribe, () =>
    selector(controller.getState()),
  );
