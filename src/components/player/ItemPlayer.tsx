import type { ContentCard } from '@remanso/core/model/catalog';
import type { SleepTimer } from '@remanso/core/model/playback';
import {
  rebaseSleepTimer,
  supportsSleepTimer,
} from '@remanso/core/rules/sleepTimer';
import { useRef, type FC } from 'react';
import type { VideoRef } from 'react-native-video';
import { useAutoPause } from '../../hooks/player/useAutoPause';
import type { FullScreen } from '../../hooks/player/useFullScreen';
import { usePlaybackController } from '../../hooks/player/usePlaybackController';
import { useProgressRecorder } from '../../hooks/player/useProgressRecorder';
import type { Queue } from '../../hooks/player/useQueue';
import { useStallWatchdog } from '../../hooks/player/useStallWatchdog';
import { useStream } from '../../hooks/player/useStream';
import { useUnavailableItemRedirect } from '../../hooks/player/useUnavailableItemRedirect';
import type { SharedAudioPlayer } from '../../services/player/sharedAudioPlayer';
import { Artwork } from './Artwork';
import { AudioMedia } from './AudioMedia';
import { Captions } from './Captions';
import { CaptionsChip } from './CaptionsChip';
import { ItemHeading } from './ItemHeading';
import { NoticePage } from './NoticePage';
import { PlaybackEnd } from './PlaybackEnd';
import { PlaybackWakeLock } from './PlaybackWakeLock';
import { PlayerBar } from './PlayerBar';
import { PlayerLayout } from './PlayerLayout';
import { PoseGuide } from './PoseGuide';
import { QueueButton } from './QueueButton';
import { Scrubber } from './Scrubber';
import { SkipPoseButton } from './SkipPoseButton';
import { SleepTimerChip } from './SleepTimerChip';
import { StreamErrorNotice } from './StreamErrorNotice';
import { TransportControls } from './TransportControls';
import { VideoButtons } from './VideoButtons';
import { VideoMedia } from './VideoMedia';

interface Props {
  card: ContentCard;
  startSec?: number;
  courseId?: string;
  queue: Queue;
  audioPlayer: SharedAudioPlayer;
  fullScreen: FullScreen;
  initialSleepTimer: SleepTimer | null;
  onChangeItem: (id: string, sleepTimer: SleepTimer | null) => void;
}

/** Plays one item. Remount it to change `card`. */
export const ItemPlayer: FC<Props> = ({
  card,
  startSec,
  courseId,
  queue,
  audioPlayer,
  fullScreen,
  initialSleepTimer,
  onChangeItem,
}) => {
  const controller = usePlaybackController(card, startSec, initialSleepTimer);
  const { stream, isReady, error, retryPlayback } = useStream(
    card.id,
    controller,
  );
  const videoRef = useRef<VideoRef>(null);
  const nextCard = queue.next;
  const playItem = ({ id }: ContentCard): void =>
    onChangeItem(id, rebaseSleepTimer(controller.getState()));

  useProgressRecorder(card, controller);
  useStallWatchdog(controller);
  useAutoPause(controller);
  useUnavailableItemRedirect(
    controller,
    error,
    nextCard && (() => playItem(nextCard)),
  );

  const topBar = (
    <PlayerBar queue={queue}>
      {queue.cards.length > 1 && (
        <QueueButton queue={queue} onChoose={playItem} />
      )}
    </PlayerBar>
  );
  if (error) {
    return (
      <NoticePage topBar={topBar}>
        <StreamErrorNotice error={error} onRetry={retryPlayback} />
      </NoticePage>
    );
  }

  const kind = stream?.kind ?? (card.format === 'audio' ? 'audio' : 'video');
  const { captions = [], timeline = [] } = stream ?? {};
  const mediaProps = isReady && stream && { card, controller, url: stream.url };
  return (
    <>
      {kind === 'audio' && mediaProps && (
        <AudioMedia {...mediaProps} audioPlayer={audioPlayer} />
      )}
      {stream && <PlaybackWakeLock controller={controller} stream={stream} />}
      <PlayerLayout
        controller={controller}
        kind={kind}
        isFullScreen={kind === 'video' && fullScreen.isEnabled}
        topBar={topBar}
        media={
          kind === 'audio' ? (
            <Artwork card={card} />
          ) : (
            mediaProps && (
              <VideoMedia
                key={mediaProps.url}
                {...mediaProps}
                videoRef={videoRef}
              />
            )
          )
        }
        captions={<Captions controller={controller} tracks={captions} />}
        poseGuide={
          timeline.length > 0 && (
            <PoseGuide controller={controller} timeline={timeline} />
          )
        }
        skipButton={
          stream && <SkipPoseButton controller={controller} stream={stream} />
        }
        heading={<ItemHeading card={card} stream={stream} />}
        scrubber={<Scrubber controller={controller} timeline={timeline} />}
        transport={<TransportControls controller={controller} />}
        options={
          <>
            {supportsSleepTimer(card, kind) && (
              <SleepTimerChip controller={controller} />
            )}
            {captions.length > 0 && <CaptionsChip tracks={captions} />}
            {kind === 'video' && (
              <VideoButtons videoRef={videoRef} fullScreen={fullScreen} />
            )}
          </>
        }
      />
      <PlaybackEnd
        card={card}
        controller={controller}
        nextCard={nextCard}
        courseId={courseId}
        onPlayItem={playItem}
      />
    </>
  );
};
