import type { MediaStatus } from '@remanso/core/model/playback';
import type { RefObject } from 'react';
import type { ReactVideoEvents, VideoRef } from 'react-native-video';
import type { MediaAdapter, PlaybackController } from './playbackController';

interface VideoAdapter extends MediaAdapter {
  /** Props for the `Video` that `videoRef` refers to. */
  eventHandlers: ReactVideoEvents;
}

export const createVideoAdapter = (
  videoRef: RefObject<VideoRef | null>,
  controller: PlaybackController,
): VideoAdapter => {
  // A seek before `onLoad` would be overridden by the source's `startPosition`.
  let isLoaded = false;
  let pendingSeekSec: number | undefined;

  const dispatchStatus = (status: MediaStatus): void =>
    controller.dispatch({ type: 'status', ...status });

  return {
    play: () => videoRef.current?.resume(),
    pause: () => videoRef.current?.pause(),
    setVolume: volume => videoRef.current?.setVolume(volume),
    seekTo(positionSec) {
      if (isLoaded) {
        videoRef.current?.seek(positionSec);
      } else {
        pendingSeekSec = positionSec;
      }
    },
    eventHandlers: {
      onLoad() {
        if (!isLoaded && pendingSeekSec !== undefined) {
          videoRef.current?.seek(pendingSeekSec);
        }
        isLoaded = true;
      },
      onProgress: ({ currentTime }) =>
        dispatchStatus({ positionSec: currentTime }),
      onPlaybackStateChanged: ({ isPlaying }) =>
        dispatchStatus({ playing: isPlaying }),
      onBuffer: ({ isBuffering }) => dispatchStatus({ buffering: isBuffering }),
      onReadyForDisplay: () => dispatchStatus({ buffering: false }),
      onEnd: () => controller.dispatch({ type: 'ended' }),
      onError: ({ error: { errorString, domain, code } }) =>
        controller.dispatch({
          type: 'failed',
          reason: errorString || `${domain} ${code}`,
        }),
      // On Android the library reports unplugged headphones and calls, but keeps playing.
      onAudioBecomingNoisy: controller.pause,
      onAudioFocusChanged({ hasAudioFocus }) {
        if (!hasAudioFocus) {
          controller.pause();
        }
      },
    },
  };
};
