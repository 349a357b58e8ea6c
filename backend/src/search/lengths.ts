import { clamp } from 'lodash-es';
import type { Word } from '../vocabulary/spelling';
import { SYNONYMS } from '../vocabulary/wordLists';

/** A length that a phrase asks for, in whole minutes. */
export interface Length {
  /** As a chip shows it: "20", "20–30", "≤20" or "≥20". */
  label: string;
  from: number;
  to: number;
  wordCount: number;
}

const LENGTH = new RegExp(
  '^(?:(?<under>under|less than|up|max|menos|hasta|maximo) ' +
    '|(?<over>over|more than|least|mas) ' +
    '|(?:about|around|unos) ' +
    '|(?:(?:between|entre) )?(?<from>\\d+) (?=\\d))?' +
    '(?:(?<minutes>\\d+) m(?:in?|inut?)?|(?:(?<hours>\\d+|half|media) )?hour|(?<h>\\d) h)\\b',
);

const hoursIn = (amount = '1'): number => Number(amount) || 0.5;

/** Reads "20 min", "20-30 minutes", "menos de 15 min" or "half an hour". */
export const openingLength = (words: Word[]): Length | undefined => {
  const match = LENGTH.exec(
    words.map(({ plain }) => SYNONYMS.get(plain) ?? plain).join(' '),
  );
  if (!match) {
    return undefined;
  }
  const { under, over, from, minutes, hours, h } = match.groups!;
  const amount = minutes ? Number(minutes) : hoursIn(hours ?? h) * 60;
  const wordCount = match[0].split(' ').length;
  if (under) {
    return { label: `≤${amount}`, from: 0, to: amount, wordCount };
  }
  if (over) {
    return { label: `≥${amount}`, from: amount, to: Infinity, wordCount };
  }
  if (from) {
    const label = `${from}–${amount}`;
    return { label, from: Number(from), to: amount, wordCount };
  }
  const leeway = clamp(Math.round(amount / 4), 2, 5);
  const label = String(amount);
  return { label, from: amount - leeway, to: amount + leeway, wordCount };
};
