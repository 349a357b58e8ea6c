import { useNavigation } from '@react-navigation/native';
import type { ContentCard } from '@remanso/core/model/catalog';
import { isLocked } from '@remanso/core/rules/access';
import { SCREENS } from '../../navigation/screens';
import { useIsMember } from '../useAccount';

/** Opens the Player, or the Paywall when the class is locked. */
export const usePlay = (): ((card: ContentCard, startSec?: number) => void) => {
  const navigation = useNavigation();
  const member = useIsMember();
  return (card, startSec) =>
    isLocked(card, member)
      ? navigation.navigate(SCREENS.paywall)
      : navigation.navigate(SCREENS.player, { id: card.id, startSec });
};
