import type { ContentCard } from '@remanso/core/model/catalog';
import { useState } from 'react';
import { useCardsQuery } from '../../services/catalog/CatalogService';
import { useCards } from '../catalog/useCards';

/** Returns cached cards immediately, and refetches them on mount to detect withdrawn items. */
export const usePlaylistCards = (
  itemIds: string[],
): (ContentCard | undefined)[] => {
  const [initialIds] = useState(itemIds);
  useCardsQuery(initialIds, {
    skip: initialIds.length === 0,
    refetchOnMountOrArgChange: true,
  });
  return useCards(itemIds);
};
