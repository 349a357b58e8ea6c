import type { ContentCard, ContentItem } from '@remanso/core/model/catalog';
import { useItemQuery } from '../../services/catalog/CatalogService';
import { errorCode } from '../../services/http/RequestError';
import { selectCard } from '../../store/catalog/cardsSlice';
import { useAppSelector } from '../useStore';

export interface LoadingItem {
  /** Known at once when the item was opened from a list. */
  card?: ContentCard;
  item?: ContentItem;
  error: unknown;
  refetch: () => void;
}

export const useItem = (id: string): LoadingItem => {
  const { currentData: item, error, refetch } = useItemQuery(id);
  const card = useAppSelector(state => selectCard(state, id));
  return errorCode(error) === 'not_found'
    ? { error, refetch }
    : { card: item ?? card, item, error, refetch };
};
