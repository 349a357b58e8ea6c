import { COMPLETE_PERCENT } from './playback';

// Offsets are fractional, so a view scrolled to its end may stop just short.
const SLACK = 2;

/**
 * How much of an article is read at a scroll offset, where `range` is the offset
 * that brings its end into view. Only that end completes it.
 */
export const readingPercent = (offset: number, range: number): number => {
  const scrolled = Math.max(offset, 0);
  return scrolled + SLACK >= range
    ? 100
    : Math.min(Math.round((scrolled * 100) / range), COMPLETE_PERCENT - 1);
};
