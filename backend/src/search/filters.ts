import {
  FILTER_NAMES,
  type FacetCounts,
  type FilterName,
  type Filters,
} from '@remanso/core/model/search';
import type { Tag } from './concepts';
import type { ItemSet } from './postings';
import type { SearchIndex } from './searchIndex';

/** The items that pass each filter that is set. */
export type Passing = [name: FilterName, items: ItemSet][];

export const passingOf = (index: SearchIndex, filters: Filters): Passing =>
  FILTER_NAMES.filter(name => filters[name]?.length).map(name => [
    name,
    index.tagged.anyOf(filters[name]!.map((value): Tag => `${name}:${value}`)),
  ]);

export const narrowed = (items: ItemSet, passing: Passing): ItemSet =>
  passing.reduce((left, [, set]) => left.new_intersection(set), items);

/** Each filter's values are counted under the other filters, leaving out zeros. */
export const countFacets = (
  { tagged, concepts }: SearchIndex,
  items: ItemSet,
  passing: Passing,
): FacetCounts => {
  const facets = {} as FacetCounts;
  for (const name of FILTER_NAMES) {
    const others = narrowed(
      items,
      passing.filter(([other]) => other !== name),
    );
    facets[name] = {};
    for (const { kind, tag, value } of concepts) {
      const count = kind === name ? tagged.countIn(others, tag) : 0;
      if (count > 0) {
        facets[name][value] = count;
      }
    }
  }
  return facets;
};
