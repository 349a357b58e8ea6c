import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { countBy, range, sortBy } from 'lodash-es';
import { beforeAll, expect, it } from 'vitest';
import { createDictionary } from '../../backend/src/search/dictionary';
import { search } from '../../backend/src/search/search';
import { suggest } from '../../backend/src/search/suggestions';
import { BENEFITS, CONTENT_LEVELS, LEVELS } from '../../core/model/catalog';
import {
  DURATION_BUCKETS,
  FILTER_NAMES,
  PAGE_SIZE,
  SORTS,
} from '../../core/model/search';
import { wholeMinutes } from '../../core/rules/duration';
import { naiveSearchOf, valuesOf } from '../support/naiveSearch';
import { indexOf, NOW } from '../support/searchIndex';

const seed = 2027;
const TYPES = ['practice', 'meditation', 'article'];
const STYLES = ['yin', 'vinyasa', 'gentle'];
const POSES = [
  'balasana',
  'halasana',
  'virabhadrasana-2',
  'adho-mukha-svanasana',
];
const WORDS = (
  'yoga|for|yin|hips|caderas|Warrior II|warrior|2|down dog|dog|Bālāsana|sleep|' +
  'meditación|20 min|without|river|riverbank|quiet|Lucía|beginner|inversions'
).split('|');

const some = values => fc.subarray([...values], { minLength: 1, maxLength: 2 });
const phrase = (word, minLength, maxLength) =>
  fc.array(word, { minLength, maxLength }).map(words => words.join(' '));
const word = fc.oneof(
  { arbitrary: fc.constantFrom(...WORDS), weight: 5 },
  { arbitrary: fc.integer({ min: 100, max: 200 }).map(String), weight: 1 },
);
const typedWord = fc.oneof(
  word,
  word,
  word.map(text => text.slice(0, 3)),
  word.map(text => text.slice(0, 2) + text.slice(3)),
);

const item = fc.record({
  title: phrase(word, 1, 5),
  titleEs: fc.option(phrase(word, 1, 5)),
  type: fc.constantFrom(...TYPES),
  tags: fc.subarray([...STYLES, ...POSES, 'hips'], { maxLength: 4 }),
  teacherId: fc.constantFrom('lucia', 'noor', null),
  benefits: some(BENEFITS),
  level: fc.constantFrom(...CONTENT_LEVELS),
  durationSec: fc.integer({ min: 20, max: 6000 }),
  languages: some(['en', 'es']),
});

const rarely = values =>
  fc.oneof(fc.constant(), fc.constant(), fc.constant(), values);
const anyQuery = fc.record({
  q: phrase(typedWord, 0, 3),
  type: rarely(some(TYPES)),
  style: rarely(some(STYLES)),
  benefit: rarely(some(BENEFITS)),
  teacher: rarely(some(['lucia', 'noor'])),
  duration: rarely(some(DURATION_BUCKETS)),
  level: rarely(some(LEVELS)),
  language: rarely(some(['en', 'es'])),
  without: rarely(some([...POSES, 'inversions'])),
  fresh: rarely(fc.boolean()),
  sort: fc.constantFrom(...SORTS),
});

let index;
let naiveSearch;
beforeAll(async () => {
  const items = fc.sample(item, { seed, numRuns: 256, unbiased: true });
  index = await indexOf(
    items.map((fields, n) => ({ ...fields, id: `item-${n}` })),
  );
  naiveSearch = naiveSearchOf(index);
});

it('pages through the same items as a scan of the catalog, in the order asked for', () => {
  const signs = { relevance: 0, newest: 0, shortest: 1, longest: -1 };
  let withResults = 0;
  fc.assert(
    fc.property(anyQuery, query => {
      const expected = sortBy(
        naiveSearch(query),
        ({ card }) => signs[query.sort] * wholeMinutes(card.durationSec),
      ).map(({ card }) => card.id);
      const pages = range(expected.length / PAGE_SIZE + 1).map(n =>
        search(index, { ...query, page: n + 1 }, NOW),
      );
      const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
      const arrange = list =>
        query.sort === 'relevance' ? list.toSorted() : list;
      expect(arrange(ids)).toEqual(arrange(expected));
      expect(pages[0].total).toBe(expected.length);
      withResults += Math.sign(expected.length);
    }),
    { seed, numRuns: 400 },
  );
  expect(withResults).toBeGreaterThan(200);
});

it('counts each filter’s values as a scan does under the other filters', () => {
  fc.assert(
    fc.property(anyQuery, query => {
      const { facets } = search(index, { ...query, facets: true }, NOW);
      for (const name of FILTER_NAMES) {
        const others = naiveSearch({ ...query, [name]: undefined });
        expect(facets[name]).toEqual(
          countBy(others.flatMap(found => valuesOf(found, name))),
        );
      }
    }),
    { seed, numRuns: 60 },
  );
});

it('answers any text, and points only inside it', () => {
  const anyText = phrase(
    fc.oneof(typedWord, fc.string({ unit: 'binary' }), fc.string()),
    0,
    6,
  );
  fc.assert(
    fc.property(anyText, q => {
      for (const { start, end } of search(index, { q }, NOW).understood) {
        expect(start < end && end <= q.length).toBe(true);
      }
      expect(
        suggest(index, { q, language: 'es' }, NOW).length,
      ).toBeLessThanOrEqual(8);
    }),
    { seed, numRuns: 300 },
  );
});

it('completes and corrects a word as a scan of the dictionary does', () => {
  const spelling = fc.stringMatching(/^[abkns]{5,7}$/);
  const known = [
    ...new Set(fc.sample(spelling, { seed, numRuns: 1000 })),
  ].sort();
  const dictionary = createDictionary(new Map(known.map(text => [text, text])));
  fc.assert(
    fc.property(spelling, typed => {
      const prefix = typed.slice(0, 3);
      expect(dictionary.startingWith(prefix)).toEqual(
        known.filter(text => text.startsWith(prefix)),
      );
      const nearest = dictionary.nearest(typed, typed);
      const hasNeighbour = known.some(text => distance(typed, text) <= 1);
      expect(nearest.length).toBeGreaterThanOrEqual(Number(hasNeighbour));
      expect(nearest.filter(text => distance(typed, text) > 2)).toEqual([]);
    }),
    { seed },
  );
});
