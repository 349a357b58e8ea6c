import type { ContentCard } from '@remanso/core/model/catalog';
import { isPlayable } from '@remanso/core/rules/playback';
import type { PlayerParams } from '../../navigation/screens';
import { useCards } from '../catalog/useCards';
import { useIsMember } from '../useAccount';

export interface Queue {
  name?: string;
  /** The items that this account can play, and the current one. Empty outside Play all. */
  cards: ContentCard[];
  index: number;
  next?: ContentCard;
}

export const useQueue = ({
  id,
  queue = [],
  queueName,
}: PlayerParams): Queue => {
  const isMember = useIsMember();
  const cards = useCards(queue)
    .filter(card => card !== undefined)
    .filter(card => card.id === id || isPlayable(card, isMember));
  const index = cards.findIndex(card => card.id === id);
  return { name: queueName, cards, index, next: cards[index + 1] };
};
