import { useNavigation } from '@react-navigation/native';
import type { ContentCard } from '@remanso/core/model/catalog';
import type { Playlist } from '@remanso/core/model/playlists';
import { isLocked } from '@remanso/core/rules/access';
import type { FC } from 'react';
import { useIsMember } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { Button } from '../common';

interface Props {
  playlist: Playlist;
  /** Parallel to `playlist.itemIds`. An undefined card is left for the Player to check. */
  cards: (ContentCard | undefined)[];
}

/** Starts at the first playable item, or opens the Paywall when all are locked. */
export const PlayAllButton: FC<Props> = ({ playlist, cards }) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const isMember = useIsMember();
  const availableItems = playlist.itemIds
    .map((id, index) => ({ id, card: cards[index] }))
    .filter(({ card }) => !card?.withdrawn);
  const firstPlayable = availableItems.find(
    ({ card }) => !card || !isLocked(card, isMember),
  );
  const isEmpty = availableItems.length === 0;

  const handlePress = (): void => {
    if (firstPlayable) {
      navigation.navigate(SCREENS.player, {
        id: firstPlayable.id,
        startSec: 0,
        queue: availableItems.map(({ id }) => id),
        queueName: playlist.name,
      });
    } else {
      navigation.navigate(SCREENS.paywall);
    }
  };

  return (
    <Button
      icon={firstPlayable || isEmpty ? 'play' : 'lock'}
      label={t('library.playAll')}
      disabled={isEmpty}
      onPress={handlePress}
    />
  );
};
