import { isNumber } from '../vocabulary/spelling';
import type { Concept } from './concepts';
import type { Mention, Name } from './glossary';
import { firstWords, namesHolding, type Reading } from './readings';
import type { SearchIndex } from './searchIndex';

export interface TypedMention extends Mention {
  /** The words are a whole name, and not a part or the beginning of one. */
  whole: boolean;
  /** They needed neither completing nor correcting. */
  exact: boolean;
}

const SHORTEST_PART = 3;

const NOTHING: TypedMention = {
  concepts: [],
  length: 1,
  whole: false,
  exact: false,
};

export const conceptsNamed = (names: Name[]): Concept[] => [
  ...new Set(names.map(({ concept }) => concept)),
];

const isUsedUp = ({ keys }: Name): boolean => keys.length === 0;

/** What the first of some typed words name: the longest whole name, or else a part. */
export const openingMention = (
  index: SearchIndex,
  readings: Reading[],
): TypedMention => {
  const words = firstWords(readings);
  const first = readings[0]!;
  const spelled = index.glossary.opening(words);
  const isSlight =
    first.word.plain.length < SHORTEST_PART || isNumber(first.word);
  const steps =
    readings.length === 1 && (spelled || isSlight)
      ? []
      : namesHolding(index, readings);

  const length = steps.findLastIndex(names => names.some(isUsedUp)) + 1;
  if (spelled && spelled.length >= length) {
    return { ...spelled, whole: true, exact: true };
  }
  if (length > 1 || (length === 1 && first.as === 'typo')) {
    return {
      concepts: conceptsNamed(steps[length - 1]!.filter(isUsedUp)),
      length,
      whole: readings.slice(0, length).every(({ as }) => as !== 'beginning'),
      exact: false,
    };
  }

  // A part ends where another name begins: "deep sleep" is about sleep.
  const next = steps.findIndex(
    (_, at) => at > 0 && index.glossary.opening(words.slice(at)),
  );
  const part = next < 0 ? steps.length : next;
  return part > Number(isSlight)
    ? { ...NOTHING, concepts: conceptsNamed(steps[part - 1]!), length: part }
    : NOTHING;
};
