import type { ContentCard } from '@remanso/core/model/catalog';
import { useEffect, useEffectEvent, type FC } from 'react';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import type { PlaybackController } from '../../services/player/playbackController';
import type { SharedAudioPlayer } from '../../services/player/sharedAudioPlayer';

interface Props {
  card: ContentCard;
  controller: PlaybackController;
  url: string;
  audioPlayer: SharedAudioPlayer;
}

/** Plays `url` from the controller's position while it is mounted. */
export const AudioMedia: FC<Props> = ({
  card,
  controller,
  url,
  audioPlayer,
}) => {
  const title = useCardWords().title(card);
  const loadSource = useEffectEvent(() =>
    audioPlayer.loadSource(controller, url, {
      title,
      artist: card.teacherName ?? undefined,
      artworkUrl: card.posterUrl,
    }),
  );
  useEffect(() => loadSource(), [url]);
  return null;
};
