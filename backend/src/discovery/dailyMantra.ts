import type { DailyMantra } from '@remanso/core/model/discovery';
import { millisecondsInDay } from 'date-fns/constants';
import type { SearchIndex } from '../search/searchIndex';

/** The mantras take turns, the same for everyone on a date. */
export const mantraOn = (
  { tagged, listings }: SearchIndex,
  date: string,
): DailyMantra => {
  const midnight = Date.parse(date);
  const mantras = tagged
    .anyOf(['type:mantra'])
    .array()
    .map(position => listings[position]!);
  // A new one joins after a day, so that no date changes its mantra halfway.
  const settled = mantras.filter(
    ({ publishedAt }) => publishedAt < midnight - millisecondsInDay,
  );
  const turns = settled.length > 0 ? settled : mantras;
  return {
    card: turns.at((midnight / millisecondsInDay) % turns.length)?.card ?? null,
  };
};
