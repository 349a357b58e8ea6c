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
import { useAppStore } from '../useStore';
import { useSaveReadingProgress } from './useSaveReadingProgress';

const SCROLL_THROTTLE_MS = 50;

interface ReadingProgress {
  percent: number;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Takes the y coordinate of the body's bottom edge in the scroll content. */
  setBodyBottom: (y: number) => void;
}

/** Tracks an article's scroll position as a percentage, and restores the saved one. */
export const useReadingProgress = (card: ContentCard): ReadingProgress => {
  const store = useAppStore();
  const saveProgress = useSaveReadingProgress(card);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [bodyBottom, setBodyBottom] = useState(0);
  const [percent, setPercent] = useState(() => {
    const saved = selectProgress(store.getState(), card.id)?.percent ?? 0;
    return isComplete(saved) ? 0 : saved;
  });
  const isMeasured = viewportHeight > 0 && bodyBottom > 0;
  const scrollRange = bodyBottom - viewportHeight;

  const updatePercent = (nextPercent: number): void => {
    setPercent(nextPercent);
    saveProgress(nextPercent);
  };

  const handleScroll = (offset: number): void => {
    const nextPercent = readingPercent(offset, scrollRange);
    if (isMeasured && nextPercent !== percent) {
      hasScrolled.current = true;
      updatePercent(nextPercent);
    }
  };

  // Runs again whenever a font or image load changes the body's height.
  const handleScrollRangeChange = useEffectEvent((range: number) => {
    const fitsViewport = isComplete(readingPercent(0, range));
    if (fitsViewport) {
      updatePercent(100);
    } else if (!hasScrolled.current) {
      const y = (range * percent) / 100;
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  });
  useEffect(() => {
    if (isMeasured) {
      handleScrollRangeChange(scrollRange);
    }
  }, [isMeasured, scrollRange]);

  return {
    percent,
    setBodyBottom,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
      onScroll: event => handleScroll(event.nativeEvent.contentOffset.y),
    },
  };
};
