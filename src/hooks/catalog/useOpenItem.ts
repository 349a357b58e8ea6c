import { useNavigation } from '@react-navigation/native';
import type { ContentCard } from '@remanso/core/model/catalog';
import { useCallback } from 'react';
import { SCREENS } from '../../navigation/screens';
import { cardsReceived } from '../../store/catalog/cardsSlice';
import { useAppDispatch } from '../useStore';

const SCREEN_OF = {
  video: SCREENS.detail,
  audio: SCREENS.detail,
  text: SCREENS.reader,
  series: SCREENS.course,
} as const;

/** Opens an item's own screen, which finds the card in the store. */
export const useOpenItem = (): ((card: ContentCard) => void) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    card => {
      dispatch(cardsReceived([card]));
      navigation.navigate(SCREEN_OF[card.format], { id: card.id });
    },
    [dispatch, navigation],
  );
};
