import { skipToken } from '@reduxjs/toolkit/query';
import type { ContentCard } from '@remanso/core/model/catalog';
import { isPlayable } from '@remanso/core/rules/playback';
import { StreamService } from '../../services/player/StreamService';
import { useIsMember } from '../useAccount';
import { useWords } from '../useWords';

/** Asks for an item's URL ahead of Play, so that the Player starts without a round trip. */
export const usePrefetchStream = (card: ContentCard | undefined): void => {
  const { language } = useWords();
  const member = useIsMember();
  StreamService.endpoints.stream.useQuerySubscription(
    card && isPlayable(card, member) ? { id: card.id, language } : skipToken,
  );
};
