import { FILTER_NAMES, type PhrasePart } from '@remanso/core/model/search';
import { significant, wordsOf, type Word } from '../vocabulary/spelling';
import { GENERAL_WORDS, NEGATIONS } from '../vocabulary/wordLists';
import type { Concept, Tag, TagKind } from './concepts';
import { isPose, meant } from './glossary';
import { openingLength } from './lengths';
import { openingMention } from './mentions';
import { readingsOf, type Reading } from './readings';
import type { SearchIndex } from './searchIndex';

/** One thing that a phrase asks for. An item has it by a tag or by its title's words. */
export interface Clause {
  role: 'required' | 'optional' | 'excluded';
  words: Word[];
  tags: Tag[];
  /** For each word, the keys that stand for it in a title. */
  keys: string[][];
  /** In a title, the words count only side by side. */
  adjacent: boolean;
  /** The filters that it was understood as. */
  chips: Pick<PhrasePart, 'filter' | 'value'>[];
}

type Reader = (
  index: SearchIndex,
  readings: Reading[],
  sentence: Word[],
) => Clause | undefined;

const CHIP_KINDS: TagKind[] = [...FILTER_NAMES, 'area'];
const EXCLUDABLE: TagKind[] = ['pose', 'family', 'prop', 'breath', 'style'];

/** "No wrists" asks to keep weight off them. */
const LOADING_FAMILIES = new Map<Tag, Tag>([
  ['area:wrists', 'family:weight-on-wrists'],
  ['area:hands', 'family:weight-on-wrists'],
  ['area:knees', 'family:kneeling'],
  ['area:neck', 'family:weight-on-neck'],
]);

const firstWords = (readings: Reading[], count?: number): Word[] =>
  readings.slice(0, count).map(({ word }) => word);

const asTyped = (words: Word[]): string[][] => words.map(({ key }) => [key]);

const readLength: Reader = (index, readings) => {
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

const exclusion = (concepts: Concept[], words: Word[]): Clause | undefined => {
  const tags = concepts.flatMap(({ tag, kind }) =>
    EXCLUDABLE.includes(kind) ? tag : (LOADING_FAMILIES.get(tag) ?? []),
  );
  const chips = tags.map(tag => ({
    filter: 'without' as const,
    value: tag.slice(tag.indexOf(':') + 1),
  }));
  return tags.length > 0
    ? {
        role: 'excluded',
        words,
        tags,
        keys: asTyped(words),
        adjacent: true,
        chips,
      }
    : undefined;
};

const readNegation: Reader = (index, readings) => {
  if (readings.length < 2 || !NEGATIONS.has(readings[0]!.word.plain)) {
    return undefined;
  }
  const { concepts, length, whole } = openingMention(index, readings.slice(1));
  return exclusion(
    whole ? concepts : concepts.filter(isPose),
    firstWords(readings, length + 1),
  );
};

const readName: Reader = (index, readings, sentence) => {
  const mention = openingMention(index, readings);
  const { length, whole, exact } = mention;
  const words = firstWords(readings, length);
  const concepts = meant(mention, words[0]!, sentence);
  const freeOf =
    whole &&
    readings[length]?.word.plain === 'free' &&
    exclusion(concepts, firstWords(readings, length + 1));
  if (freeOf) {
    return freeOf;
  }
  const namesPose = whole && concepts.some(isPose);
  const filter =
    whole &&
    !namesPose &&
    concepts.find(({ kind }) => CHIP_KINDS.includes(kind));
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
    chips: filter
      ? [{ filter: filter.kind as PhrasePart['filter'], value: filter.value }]
      : [],
  };
};

/** Splits a typed phrase into what it asks for, from left to right. */
export const understand = (index: SearchIndex, phrase: string): Clause[] => {
  const sentence = wordsOf(phrase);
  const clauses: Clause[] = [];
  let readings = readingsOf(index, significant(sentence));
  while (readings.length > 0) {
    const clause = (readLength(index, readings, sentence) ??
      readNegation(index, readings, sentence) ??
      readName(index, readings, sentence))!;
    clauses.push(clause);
    readings = readings.slice(clause.words.length);
  }
  return clauses;
};
