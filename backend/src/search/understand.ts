import { FILTER_NAMES } from '@remanso/core/model/search';
import { significant, wordsOf, type Word } from '../vocabulary/spelling';
import { GENERAL_WORDS } from '../vocabulary/wordLists';
import { asTyped, type Clause } from './clause';
import type { Concept, Tag } from './concepts';
import { excluding, readExclusion } from './exclusions';
import { isPose, meant } from './glossary';
import { openingLength } from './lengths';
import { openingMention } from './mentions';
import { firstWords, readingsOf, type Reading } from './readings';
import type { SearchIndex } from './searchIndex';

const CHIP_KINDS = [...FILTER_NAMES, 'area'] as const;
const CONJUNCTION = /^\W*(,|or|and|o|y)\W*$/i;

const chipsOf = (concepts: Concept[]): Clause['chips'] => {
  for (const { kind, value } of concepts) {
    const filter = CHIP_KINDS.find(name => name === kind);
    if (filter) {
      return [{ filter, value }];
    }
  }
  return [];
};

const readLength = (
  index: SearchIndex,
  readings: Reading[],
): Clause | undefined => {
  const length = openingLength(firstWords(readings));
  if (!length) {
    return undefined;
  }
  const words = firstWords(readings, length.wordCount);
  return {
    role: 'required',
    words,
    tags: index.minutes
      .filter(minutes => minutes >= length.from && minutes <= length.to)
      .map((minutes): Tag => `minutes:${minutes}`),
    keys: asTyped(words),
    adjacent: true,
    chips: [{ filter: 'minutes', value: length.label }],
  };
};

const readName = (
  index: SearchIndex,
  readings: Reading[],
  sentence: Word[],
): Clause => {
  const mention = openingMention(index, readings);
  const { length, whole, exact } = mention;
  const words = firstWords(readings, length);
  const concepts = meant(mention, words[0]!, sentence);
  const namesPose = whole && concepts.some(isPose);
  const isGeneral = length === 1 && GENERAL_WORDS.has(words[0]!.plain);
  return {
    role: isGeneral ? 'optional' : 'required',
    words,
    tags:
      isGeneral && !whole ? ['type:practice'] : concepts.map(({ tag }) => tag),
    keys: exact
      ? asTyped(words)
      : readings.slice(0, length).map(({ keys }) => keys),
    adjacent: namesPose && length > 1,
    namesPose,
    chips: whole && !namesPose ? chipsOf(concepts) : [],
  };
};

/** Splits a typed phrase into what it asks for, from left to right. */
export const understand = (index: SearchIndex, phrase: string): Clause[] => {
  const sentence = wordsOf(phrase);
  const clauses: Clause[] = [];
  let readings = readingsOf(index, significant(sentence));

  /** Reads the "crow" of "without plank or crow". */
  const readAlsoExcluded = (): Clause | undefined => {
    const last = clauses.at(-1);
    if (
      last?.role !== 'excluded' ||
      !CONJUNCTION.test(
        phrase.slice(last.words.at(-1)!.end, readings[0]!.word.start),
      )
    ) {
      return undefined;
    }
    const { concepts, length, whole } = openingMention(index, readings);
    const poses = concepts.filter(
      ({ kind }) => kind === 'pose' || kind === 'family',
    );
    return whole ? excluding(poses, firstWords(readings, length)) : undefined;
  };

  while (readings.length > 0) {
    const clause =
      readLength(index, readings) ??
      readExclusion(index, readings) ??
      readAlsoExcluded() ??
      readName(index, readings, sentence);
    clauses.push(clause);
    readings = readings.slice(clause.words.length);
  }
  return clauses;
};
