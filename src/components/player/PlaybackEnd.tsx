import type { ContentCard } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { useCompletionSheet } from '../../hooks/player/useCompletionSheet';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import { usePrefetchStream } from '../../hooks/player/usePrefetchStream';
import type { PlaybackController } from '../../services/player/playbackController';
import { CompletionSheet } from './CompletionSheet';
import { UpNext } from './UpNext';

const PREFETCH_LEAD_TIME_SEC = 60;

interface Props {
  card: ContentCard;
  controller: PlaybackController;
  nextCard?: ContentCard;
  courseId?: string;
  onPlayItem: (card: ContentCard) => void;
}

/** Shows the completion sheet or the countdown to `nextCard`, and neither once the sleep timer has expired. */
export const PlaybackEnd: FC<Props> = ({
  card,
  controller,
  nextCard,
  courseId,
  onPlayItem,
}) => {
  const hasEnded = usePlaybackState(
    controller,
    state => state.ended && !state.sleepTimerExpired,
  );
  const isNearEnd = usePlaybackState(
    controller,
    state =>
      state.durationSec - state.positionSec < PREFETCH_LEAD_TIME_SEC &&
      !state.sleepTimerExpired,
  );
  const completionSheet = useCompletionSheet(controller, hasEnded && !nextCard);
  usePrefetchStream(isNearEnd ? nextCard : undefined);

  if (completionSheet.isOpen) {
    return (
      <CompletionSheet
        card={card}
        playback={controller.getState()}
        courseId={courseId}
        onDone={completionSheet.exitPlayer}
      />
    );
  }
  if (hasEnded && nextCard) {
    return <UpNext card={nextCard} onPlay={() => onPlayItem(nextCard)} />;
  }
  return null;
};
