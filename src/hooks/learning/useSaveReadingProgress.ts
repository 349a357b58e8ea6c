import type { ContentCard } from '@remanso/core/model/catalog';
import { isComplete } from '@remanso/core/rules/playback';
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useRef } from 'react';
import { recordProgress } from '../../store/practice/actions';
import { useAppDispatch } from '../useStore';

const SAVE_DEBOUNCE_MS = 500;

/** Returns a debounced save, which is flushed on completion and on unmount. */
export const useSaveReadingProgress = (
  card: ContentCard,
): ((percent: number) => void) => {
  const dispatch = useAppDispatch();
  const hasCompleted = useRef(false);

  const saveDebounced = useMemo(
    () =>
      debounce((percent: number) => {
        const positionSec = (card.durationSec * percent) / 100;
        const completed = isComplete(percent);
        dispatch(recordProgress({ card, positionSec, percent, completed }));
      }, SAVE_DEBOUNCE_MS),
    [card, dispatch],
  );
  useEffect(() => () => saveDebounced.flush(), [saveDebounced]);

  return percent => {
    // Scrolling up after completion must not return it to Continue Learning.
    if (hasCompleted.current) {
      return;
    }
    saveDebounced(percent);
    if (isComplete(percent)) {
      hasCompleted.current = true;
      saveDebounced.flush();
    }
  };
};
