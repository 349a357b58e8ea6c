import type { ContentCard } from '@remanso/core/model/catalog';
import type { ContinueRow } from '@remanso/core/model/practice';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectUnfinished } from '../../store/practice/selectors';
import { useCards } from '../catalog/useCards';
import { useSelectorInFocus } from './useSelectorInFocus';

export interface Unfinished {
  card: ContentCard;
  updatedAt: string;
}

const useUnfinished = (row: ContinueRow): Unfinished[] => {
  const progress = useSelectorInFocus(
    state => selectUnfinished(state, row),
    shallowEqual,
  );
  const cards = useCards(progress.map(entry => entry.contentId));
  return useMemo(
    () =>
      progress.flatMap(({ updatedAt }, index) => {
        const card = cards[index];
        return card && !card.withdrawn ? { card, updatedAt } : [];
      }),
    [progress, cards],
  );
};

/** Unfinished video and audio, newest first. */
export const useContinuePracticing = (): ContentCard[] => {
  const unfinished = useUnfinished('practicing');
  return useMemo(() => unfinished.map(({ card }) => card), [unfinished]);
};

/** Unfinished articles and docuseries episodes, newest first. */
export const useUnfinishedLearning = (): Unfinished[] =>
  useUnfinished('learning');
