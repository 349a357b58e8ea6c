import type { Sort } from '@remanso/core/model/search';
import type { ItemSet } from './postings';
import type { SearchIndex } from './searchIndex';

function* byPreference(items: ItemSet, sets: ItemSet[]): Generator<ItemSet> {
  const at = sets.findIndex(set => set.intersects(items));
  if (at < 0) {
    yield items;
    return;
  }
  const rest = sets.slice(at + 1);
  yield* byPreference(items.new_intersection(sets[at]!), rest);
  yield* byPreference(items.new_difference(sets[at]!), rest);
}

function* byLength(
  { tagged }: SearchIndex,
  items: ItemSet,
  lengths: number[],
): Generator<ItemSet> {
  for (const minutes of lengths) {
    yield tagged.anyOf([`minutes:${minutes}`]).intersection(items);
  }
}

/** The results in groups of equal rank, each worked out only if a page reaches it. */
export const ranksOf = (
  index: SearchIndex,
  items: ItemSet,
  preferred: ItemSet[],
  sort: Sort,
): Iterable<ItemSet> => {
  switch (sort) {
    case 'relevance':
      return byPreference(items, preferred);
    case 'newest':
      return [items];
    case 'shortest':
      return byLength(index, items, index.minutes);
    case 'longest':
      return byLength(index, items, index.minutes.toReversed());
  }
};

/** The positions of one page. Within a rank the newest come first. */
export const pageOf = (
  ranks: Iterable<ItemSet>,
  offset: number,
  size: number,
): number[] => {
  const page: number[] = [];
  let passed = 0;
  for (const rank of size > 0 ? ranks : []) {
    for (const position of rank) {
      if (passed++ >= offset && page.push(position) === size) {
        return page;
      }
    }
  }
  return page;
};
