import type { ContentCard } from '@remanso/core/model/catalog';
import { isComplete } from '@remanso/core/rules/playback';
import { readingPercent } from '@remanso/core/rules/reading';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { selectProgress } from '../../store/practice/selectors';
import type { RootState } from '../../store/types';
import { useAppSelector } from '../useStore';
import { useSaveReadingProgress } from './useSaveReadingProgress';

const SCROLL_THROTTLE_MS = 50;

interface ReadingProgress {
  percent: number;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Takes the y coordinate of the body's bottom edge in the scroll content. */
  setBodyBottom: (y: number) => void;
}

const selectResumePercent = (state: RootState, articleId: string): number => {
  const savedPercent = selectProgress(state, articleId)?.percent ?? 0;
  return isComplete(savedPercent) ? 0 : Math.round(savedPercent);
};

/** Tracks an article's scroll position as a percentage, and restores the saved one. */
export const useReadingProgress = (card: ContentCard): ReadingProgress => {
  const saveProgress = useSaveReadingProgress(card);
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [bodyBottom, setBodyBottom] = useState(0);
  const [scrolledPercent, setScrolledPercent] = useState<number>();
  const resumePercent = useAppSelector(state =>
    selectResumePercent(state, card.id),
  );

  const hasScrolled = scrolledPercent !== undefined;
  const percent = scrolledPercent ?? resumePercent;
  const isMeasured = viewportHeight > 0 && bodyBottom > 0;
  const scrollRange = bodyBottom - viewportHeight;
  const fitsViewport = isMeasured && isComplete(readingPercent(0, scrollRange));

  const updatePercent = (nextPercent: number): void => {
    setScrolledPercent(nextPercent);
    saveProgress(nextPercent);
  };

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const nextPercent = readingPercent(
      nativeEvent.contentOffset.y,
      scrollRange,
    );
    if (isMeasured && nextPercent !== percent) {
      updatePercent(nextPercent);
    }
  };

  const markAsRead = useEffectEvent(() => updatePercent(100));
  useEffect(() => {
    if (fitsViewport) {
      markAsRead();
    }
  }, [fitsViewport]);

  // Reruns when an image load resizes the body, or a sync changes the position.
  useEffect(() => {
    if (isMeasured && !hasScrolled && resumePercent > 0) {
      const y = (scrollRange * resumePercent) / 100;
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  }, [isMeasured, hasScrolled, scrollRange, resumePercent]);

  return {
    percent,
    setBodyBottom,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
      onScroll: handleScroll,
      // Throttling can drop the last scroll event, which carries the final offset.
      onScrollEndDrag: handleScroll,
      onMomentumScrollEnd: handleScroll,
    },
  };
};
