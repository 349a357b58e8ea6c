import type { Term } from '@remanso/core/model/vocabulary';
import anyAscii from 'any-ascii';
import { LRUCache } from 'lru-cache';
import { skeletonOf, soundOf } from './sounds';
import { FILLERS, IDIOMS, SYNONYMS } from './wordLists';

interface Spelling {
  /** As it was written, in lower-case ASCII. */
  plain: string;
  /** The same for every way of writing the word. */
  key: string;
  skeleton: string;
}

export interface Word extends Spelling {
  start: number;
  end: number;
}

const WORD = /\p{N}+|\p{L}[\p{L}\p{M}]*(?:['’‘`´]\p{L}+)?/gu;
const SHORTEST_SKELETON = 4;

const spellings = new LRUCache<string, Spelling>({
  max: 50_000,
  memoMethod(written) {
    const plain = anyAscii(written).toLowerCase().replace(/\W/g, '');
    const key = soundOf(SYNONYMS.get(plain) ?? plain);
    return { plain, key, skeleton: skeletonOf(key) };
  },
});

export const wordsOf = (text: string): Word[] => {
  const words: Word[] = [];
  for (const { 0: written, index: start } of text.matchAll(WORD)) {
    const spelling = spellings.memo(written);
    const { plain } = spelling;
    const idiom = IDIOMS.get(plain);
    const { key, skeleton } = idiom?.after.test(words.at(-1)?.plain ?? '')
      ? spellings.memo(idiom.means)
      : spelling;
    words.push({ plain, key, skeleton, start, end: start + written.length });
  }
  return words;
};

export const isNumber = ({ key }: Word): boolean => /^\d/.test(key);

/** The words without their fillers, unless there is nothing else. */
export const significant = (words: Word[]): Word[] => {
  const kept = words.filter(word => !FILLERS.has(word.plain) || isNumber(word));
  return kept.length > 0 ? kept : words;
};

/** The same for words however they are joined or split. */
export const joinedKey = (words: Word[]): string => {
  const skeleton = words.reduce((text, word) => text + word.skeleton, '');
  return skeleton.length >= SHORTEST_SKELETON
    ? skeleton
    : words.reduce((text, word) => text + word.key, '');
};

/** Equal for "Śavāsana" and "shavasana", or "Warrior II Pose" and "warrior 2". */
export const nameKey = (name: string): string =>
  joinedKey(significant(wordsOf(name)));

export const namesOf = ({ name, sanskrit, aliases }: Term): string[] =>
  [name.en, name.es, sanskrit, ...aliases].filter(text => text !== null);
