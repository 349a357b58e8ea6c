import type { Stream } from '@remanso/core/model/playback';
import { isActive } from '@remanso/core/rules/playbackState';
import type { FC } from 'react';
import { useCaptionTrack } from '../../hooks/player/useCaptionTrack';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import type { PlaybackController } from '../../services/player/playbackController';
import { KeepAwake } from './KeepAwake';

interface Props {
  controller: PlaybackController;
  stream: Stream;
}

/** Keeps the screen on while video or captions play, unless a sleep timer is set. */
export const PlaybackWakeLock: FC<Props> = ({ controller, stream }) => {
  const captionTrack = useCaptionTrack(stream.captions);
  const isVisual = stream.kind === 'video' || captionTrack !== undefined;
  const needsWakeLock = usePlaybackState(
    controller,
    state => isVisual && isActive(state) && !state.sleepTimer,
  );
  return needsWakeLock && <KeepAwake />;
};
