import {
  isNumber,
  joinedKey,
  significant,
  wordsOf,
  type Word,
} from '../vocabulary/spelling';
import { EVERYDAY_NAMES, POSE_MARKERS } from '../vocabulary/wordLists';
import type { Concept } from './concepts';
import { listUnder } from './postings';

/** One name of a concept, as the keys of its words. */
export interface Name {
  keys: string[];
  concept: Concept;
}

/** The concepts that some words name, and how many words that takes. */
export interface Mention {
  concepts: Concept[];
  length: number;
}

export interface Glossary {
  /** Every word of every name. */
  words: Word[];
  namesWith(key: string): Name[];
  /** The longest name that the words begin with, however it is joined or split. */
  opening(words: Word[]): Mention | undefined;
}

const LONGEST_NAME = 6;
const NEXT_NUMERALS: unknown[] = ['ii', 'iii', 'b'];

const runTogether = (words: Word[]): Word[] =>
  wordsOf(
    words.map(word => (isNumber(word) ? ` ${word.key}` : word.plain)).join(''),
  );

export const createGlossary = (concepts: Concept[]): Glossary => {
  const known: Word[] = [];
  const byWord = new Map<string, Name[]>();
  const byJoinedKey = new Map<string, Concept[]>();

  for (const concept of concepts) {
    for (const all of concept.names.map(wordsOf)) {
      const words = significant(all);
      const forms = [
        words,
        ...[words, all].filter(form => form.length > 1).map(runTogether),
      ];
      for (const form of forms) {
        const name = { keys: form.map(({ key }) => key), concept };
        name.keys.forEach(key => listUnder(byWord, key, name));
        listUnder(byJoinedKey, joinedKey(form), concept);
        known.push(...form);
      }
    }
  }

  return {
    words: known,
    namesWith: key => byWord.get(key) ?? [],
    opening(words) {
      const longest = Math.min(words.length, LONGEST_NAME);
      for (let length = longest; length > 0; length--) {
        const named = byJoinedKey.get(joinedKey(words.slice(0, length)));
        if (named) {
          return { concepts: named, length };
        }
      }
      return undefined;
    },
  };
};

export const isPose = ({ kind }: Concept): boolean => kind === 'pose';

/** What a name means in its sentence: "chair pose" is no prop, "easy flow" no pose. */
export const meant = (
  { concepts, length }: Mention,
  first: Word,
  sentence: Word[],
): Concept[] => {
  if (!concepts.some(isPose)) {
    return concepts;
  }
  if (sentence.some(({ plain }) => POSE_MARKERS.has(plain))) {
    return concepts.filter(isPose);
  }
  return length === 1 && EVERYDAY_NAMES.has(first.plain)
    ? concepts.filter(concept => !isPose(concept))
    : concepts;
};

/** The concepts that a title names, each by the longest name that fits. */
export const namedIn = (sentence: Word[], glossary: Glossary): Concept[] => {
  const named: Concept[] = [];
  let words = significant(sentence);
  while (words.length > 0) {
    const mention = glossary.opening(words);
    if (mention) {
      named.push(...meant(mention, words[0]!, sentence));
    }
    const length = mention?.length ?? 1;
    // "Warrior I and II" goes on as "Warrior II".
    const goesOn =
      NEXT_NUMERALS.includes(words[length]?.plain) &&
      isNumber(words[length - 1]!);
    words = goesOn ? words.toSpliced(length - 1, 1) : words.slice(length);
  }
  return named;
};
