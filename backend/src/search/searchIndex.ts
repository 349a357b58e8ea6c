import { LEVELS } from '@remanso/core/model/catalog';
import type { Term } from '@remanso/core/model/vocabulary';
import { durationBucket, wholeMinutes } from '@remanso/core/rules/duration';
import { inTurns } from '../catalog/inTurns';
import type { Shelf } from '../catalog/shelf';
import type { Listing } from '../catalog/stock';
import { significant, wordsOf, type Word } from '../vocabulary/spelling';
import { conceptsOf, type Concept, type Tag } from './concepts';
import { createDictionary, type Dictionary } from './dictionary';
import { createGlossary, namedIn, type Glossary } from './glossary';
import { Postings } from './postings';

export interface SearchIndex {
  listings: Listing[];
  positions: Map<string, number>;
  /** The revision and the newest publication, which together say what it holds. */
  asOf: string;
  concepts: Concept[];
  glossary: Glossary;
  dictionary: Dictionary;
  /** The items that carry each tag. */
  tagged: Postings<Tag>;
  /** The items whose title names each tag. */
  titled: Postings<Tag>;
  titleWords: Postings<string>;
  wholeTitles: Postings<string>;
  /** Each item's titles, as `phraseOf` writes them. */
  phrases: string[][];
  /** The lengths that cards show, from the shortest. */
  minutes: number[];
}

export const phraseOf = (words: Word[]): string =>
  ['', ...words.map(({ key }) => key), ''].join(' ');

const tagsOfTerm = ({ kind, id, families }: Term): Tag[] => [
  `${kind}:${id}`,
  ...families.map((family): Tag => `family:${family}`),
];

const filterTags = ({ card }: Listing): Tag[] => [
  `type:${card.type}`,
  `format:${card.format}`,
  `access:${card.isFree ? 'free' : 'members'}`,
  `duration:${durationBucket(card.durationSec)}`,
  `minutes:${wholeMinutes(card.durationSec)}`,
  ...(card.teacherId ? [`teacher:${card.teacherId}` as const] : []),
  ...(card.level === 'all' ? LEVELS : [card.level]).map(
    (level): Tag => `level:${level}`,
  ),
  ...card.benefits.map((benefit): Tag => `benefit:${benefit}`),
  ...card.languages.map((language): Tag => `language:${language}`),
];

export const buildIndex = async ({
  listings,
  terms,
  teachers,
  revision,
}: Shelf): Promise<SearchIndex> => {
  const concepts = conceptsOf(terms, teachers);
  const glossary = createGlossary(concepts);
  const termTags = new Map(terms.map(term => [term.id, tagsOfTerm(term)]));
  const tagged = new Postings<Tag>(listings.length);
  const titled = new Postings<Tag>(listings.length);
  const titleWords = new Postings<string>(listings.length);
  const wholeTitles = new Postings<string>(listings.length);
  const spellings = new Map<string, string>();
  const minutes = new Set<number>();
  const positions = new Map<string, number>();

  const learn = ({ plain, key }: Word): void => {
    spellings.set(plain, key).set(key, key);
  };

  const addTitle = (title: string, position: number): string => {
    const sentence = wordsOf(title);
    const words = significant(sentence);
    for (const word of words) {
      learn(word);
      titleWords.add(word.key, position);
    }
    namedIn(sentence, glossary).forEach(({ tag }) => titled.add(tag, position));
    const phrase = phraseOf(words);
    wholeTitles.add(phrase, position);
    return phrase;
  };

  glossary.words.forEach(learn);
  const phrases = await inTurns(listings, (listing, position) => {
    const { card, termIds } = listing;
    const add = (tag: Tag): void => tagged.add(tag, position);
    filterTags(listing).forEach(add);
    termIds.forEach(id => termTags.get(id)!.forEach(add));
    positions.set(card.id, position);
    minutes.add(wholeMinutes(card.durationSec));

    return [card.title.en, card.title.es]
      .filter(title => title !== null)
      .map(title => addTitle(title, position));
  });

  return {
    listings,
    positions,
    asOf: `${revision}_${listings[0]?.publishedAt ?? 0}`,
    concepts,
    glossary,
    dictionary: createDictionary(spellings),
    tagged,
    titled,
    titleWords,
    wholeTitles,
    phrases,
    minutes: [...minutes].sort((a, b) => a - b),
  };
};
