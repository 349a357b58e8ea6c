import type { ContentCard } from '@remanso/core/model/catalog';
import { supportsSleepTimer } from '@remanso/core/rules/sleepTimer';
import { useEffect, useState, type FC, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import type { PlaybackController } from '../../services/player/playbackController';
import { createVideoAdapter } from '../../services/player/videoAdapter';

interface Props {
  card: ContentCard;
  controller: PlaybackController;
  url: string;
  videoRef: RefObject<VideoRef | null>;
}

/** Plays `url` from the controller's position. Remount it to change `url`. */
export const VideoMedia: FC<Props> = ({ card, controller, url, videoRef }) => {
  const title = useCardWords().title(card);
  const [adapter] = useState(() => createVideoAdapter(videoRef, controller));
  // A changed `source` reloads the video, so these props keep their initial values.
  const [initialProps] = useState(() => ({
    source: {
      uri: url,
      startPosition: Math.round(controller.getState().positionSec * 1000),
      metadata: {
        title,
        artist: card.teacherName ?? undefined,
        imageUri: card.posterUrl,
      },
    },
    poster: { source: { uri: card.posterUrl } },
    paused: controller.getState().pauseRequested,
  }));
  const hasSleepTimer = usePlaybackState(
    controller,
    state => state.sleepTimer !== null,
  );
  const playsInBackground = supportsSleepTimer(card, 'video');
  useEffect(() => controller.attachMedia(adapter), [controller, adapter]);

  return (
    <Video
      ref={videoRef}
      {...initialProps}
      {...adapter.eventHandlers}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      allowsExternalPlayback
      playWhenInactive
      playInBackground={playsInBackground}
      showNotificationControls={playsInBackground}
      enterPictureInPictureOnLeave={!hasSleepTimer}
      // Android ignores changes to this prop during playback, so PlaybackWakeLock does its job.
      preventsDisplaySleepDuringVideoPlayback={false}
      style={StyleSheet.absoluteFill}
    />
  );
};
