import { skipToken } from '@reduxjs/toolkit/query';
import type { ContentCard } from '@remanso/core/model/catalog';
import { shallowEqual } from 'react-redux';
import { useCardsQuery } from '../../services/catalog/CatalogService';
import { selectCard } from '../../store/catalog/cardsSlice';
import { useAppSelector } from '../useStore';

/** The cards for up to 100 ids, in order. One that the phone lacks is fetched. */
export const useCards = (ids: string[]): (ContentCard | undefined)[] => {
  const cards = useAppSelector(
    state => ids.map(id => selectCard(state, id)),
    shallowEqual,
  );
  const missing = ids.filter((_id, index) => !cards[index]);
  useCardsQuery(missing.length > 0 ? missing : skipToken);
  return cards;
};
