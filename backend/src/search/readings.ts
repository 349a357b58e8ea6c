import { uniq } from 'lodash-es';
import { isNumber, type Word } from '../vocabulary/spelling';
import type { Name } from './glossary';
import type { SearchIndex } from './searchIndex';

/** A typed word, with the keys of the known words that it may stand for. */
export interface Reading {
  word: Word;
  keys: string[];
  as: 'known' | 'beginning' | 'typo';
}

const SHORTEST_SOUND = 3;

const read = (index: SearchIndex, word: Word, isLast: boolean): Reading => {
  const { dictionary, glossary, titleWords } = index;
  const { plain, key } = word;
  const known = titleWords.has(key) || glossary.namesWith(key).length > 0;
  if (!/^[a-z]/.test(plain) || (known && !isLast)) {
    return { word, keys: [key], as: 'known' };
  }
  const completions = dictionary.startingWith(plain);
  if (known) {
    return { word, keys: uniq([key, ...completions]), as: 'known' };
  }
  if (completions.length > 0 || key.length < SHORTEST_SOUND) {
    return { word, keys: completions, as: 'beginning' };
  }
  const corrections = dictionary.nearest(plain, key);
  return {
    word,
    keys: uniq([...corrections, ...dictionary.startingWith(key)]),
    as: corrections.length > 0 ? 'typo' : 'beginning',
  };
};

/** The last word may still be growing, so it is completed even when it is known. */
export const readingsOf = (index: SearchIndex, words: Word[]): Reading[] =>
  words.map((word, at) => read(index, word, at === words.length - 1));

/**
 * For the first reading, the first two and so on, the names that hold them all
 * in any order, each with the keys that are left of it.
 */
export const namesHolding = (
  { glossary }: SearchIndex,
  readings: Reading[],
): Name[][] => {
  const steps: Name[][] = [];
  let names = ([] as Name[]).concat(
    ...(readings[0]?.keys ?? []).map(glossary.namesWith),
  );
  for (const reading of readings) {
    // In a name, "II" is never the beginning of "III".
    const wanted =
      readings.length > 1 && isNumber(reading.word)
        ? [reading.word.key]
        : reading.keys;
    const holding: Name[] = [];
    for (const { keys, concept } of names) {
      const at = keys.findIndex(key => wanted.includes(key));
      if (at >= 0) {
        holding.push({ keys: keys.toSpliced(at, 1), concept });
      }
    }
    if (holding.length === 0) {
      break;
    }
    steps.push(holding);
    names = holding;
  }
  return steps;
};

export const firstWords = (readings: Reading[], count?: number): Word[] =>
  readings.slice(0, count).map(({ word }) => word);
