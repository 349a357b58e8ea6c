import type { Word } from '../vocabulary/spelling';
import { NEGATIONS } from '../vocabulary/wordLists';
import { asTyped, type Clause } from './clause';
import type { Concept, Tag, TagKind } from './concepts';
import { isPose } from './glossary';
import { openingMention } from './mentions';
import { firstWords, type Reading } from './readings';
import type { SearchIndex } from './searchIndex';

const EXCLUDABLE: TagKind[] = ['pose', 'family', 'prop', 'breath', 'style'];

/** "No wrists" asks to keep weight off them. */
const LOADING_FAMILIES = new Map<Tag, Tag>([
  ['area:wrists', 'family:weight-on-wrists'],
  ['area:hands', 'family:weight-on-wrists'],
  ['area:knees', 'family:kneeling'],
  ['area:neck', 'family:weight-on-neck'],
]);

/** The clause that leaves these concepts out, if a class can do without them. */
export const excluding = (
  concepts: Concept[],
  words: Word[],
): Clause | undefined => {
  const tags = concepts.flatMap(({ tag, kind }) =>
    EXCLUDABLE.includes(kind) ? tag : (LOADING_FAMILIES.get(tag) ?? []),
  );
  if (tags.length === 0) {
    return undefined;
  }
  return {
    role: 'excluded',
    words,
    tags,
    keys: asTyped(words),
    adjacent: true,
    chips: tags.map(tag => ({ filter: 'without', value: tag.split(':')[1]! })),
  };
};

/** Reads "sin chaturanga" or "wrist-free". */
export const readExclusion = (
  index: SearchIndex,
  readings: Reading[],
): Clause | undefined => {
  const words = firstWords(readings);
  if (words.length > 1 && NEGATIONS.has(words[0]!.plain)) {
    const { concepts, length, whole } = openingMention(
      index,
      readings.slice(1),
    );
    return excluding(
      whole ? concepts : concepts.filter(isPose),
      words.slice(0, length + 1),
    );
  }
  const free = words.findIndex(({ plain }) => plain === 'free');
  const mention = free > 0 ? index.glossary.opening(words) : undefined;
  return mention?.length === free
    ? excluding(mention.concepts, words.slice(0, free + 1))
    : undefined;
};
