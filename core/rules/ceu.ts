import { CEU_CATEGORIES } from '../model/catalog';
import type { CeuEntry, CeuTotals } from '../model/teaching';

type Credit = Pick<CeuEntry, 'hours' | 'earnedOn' | 'category'>;

/** Hours have two decimals, so whole hundredths add up exactly. */
const hoursOf = (credits: Credit[]): number =>
  credits.reduce((sum, { hours }) => sum + Math.round(hours * 100), 0) / 100;

const yearOf = ({ earnedOn }: Credit): number => Number(earnedOn.slice(0, 4));

export const ceuTotals = (credits: Credit[]): CeuTotals => ({
  totalHours: hoursOf(credits),
  byYear: [...new Set(credits.map(yearOf))]
    .sort((a, b) => b - a)
    .map(year => ({
      year,
      hours: hoursOf(credits.filter(credit => yearOf(credit) === year)),
    })),
  byCategory: CEU_CATEGORIES.map(category => ({
    category,
    hours: hoursOf(credits.filter(credit => credit.category === category)),
  })),
});
