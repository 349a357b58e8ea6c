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

const BOUND =
  '(?<under>under|less than|up|max|menos|hasta|maximo)' +
  '|(?<over>over|more than|least|mas)' +
  '|about|around|unos' +
  '|(between |entre )?(?<from>\\d+)(?= \\d+ m)';
const AMOUNT =
  '(?<minutes>\\d0 5|\\d+) m(in?|inut?)?' +
  '|(?<hours>\\d( 5)?|half|media) h(our)?|hour';
const LENGTH = new RegExp(`^((${BOUND}) )??(${AMOUNT})\\b`);

/** "Forty five" and "1.5" each arrive as two numbers. */
const amountOf = (minutes: string | undefined, hours = '1'): number =>
  minutes
    ? Number(minutes.replace('0 ', ''))
    : (Number(hours.replace(' ', '.')) || 0.5) * 60;

/** Reads "20 min", "20-30 minutes", "menos de 15 min" or "half an hour". */
export const openingLength = (words: Word[]): Length | undefined => {
  const match = LENGTH.exec(
    words.map(({ plain }) => SYNONYMS.get(plain) ?? plain).join(' '),
  );
  if (!match) {
    return undefined;
  }
  const { under, over, from, minutes, hours } = match.groups!;
  const amount = amountOf(minutes, hours);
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
