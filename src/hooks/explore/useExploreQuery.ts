import type { ContentQuery } from '@remanso/core/model/search';
import { useMemo } from 'react';
import { useHiddenPoses } from '../catalog/useAvoided';
import { useDebounced } from '../useDebounced';
import { useAppSelector } from '../useStore';

export interface ExploreQuery {
  query: ContentQuery;
  /** False while nothing is typed or chosen. */
  searching: boolean;
}

export const useExploreQuery = (): ExploreQuery => {
  const { text, choices, sort } = useAppSelector(state => state.explore);
  const without = useHiddenPoses();
  const settled = useDebounced(text.trim());
  const q = text === '' ? '' : settled;

  return useMemo(
    () => ({
      query: { q, sort, without, ...choices },
      searching: q !== '' || Object.values(choices).some(Boolean),
    }),
    [q, sort, without, choices],
  );
};
