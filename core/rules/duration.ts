import type { DurationBucket } from '../model/search';

/** The length that a card shows. */
export const wholeMinutes = (seconds: number): number =>
  Math.max(1, Math.round(seconds / 60));

export const durationBucket = (seconds: number): DurationBucket => {
  const minutes = wholeMinutes(seconds);
  if (minutes <= 10) {
    return '0-10';
  }
  if (minutes <= 30) {
    return '11-30';
  }
  return minutes <= 60 ? '31-60' : '61-90';
};
