import {
  PAGE_SIZE,
  type ContentPage,
  type ContentQuery,
} from '@remanso/core/model/search';
import { millisecondsInDay } from 'date-fns/constants';
import { sortedLastIndexBy } from 'lodash-es';
import type { Listing } from '../catalog/stock';
import type { Tag } from './concepts';
import { countFacets, narrowed, passingOf } from './filters';
import { match } from './match';
import { pageOf, ranksOf } from './order';
import { noItems, type ItemSet } from './postings';
import type { SearchIndex } from './searchIndex';
import { understand } from './understand';

const FRESH_MS = 14 * millisecondsInDay;

const countSince = (listings: Listing[], publishedAt: number): number =>
  sortedLastIndexBy<Pick<Listing, 'publishedAt'>>(
    listings,
    { publishedAt },
    listing => -listing.publishedAt,
  );

/** The items that a query may give, whatever its words and filters. */
export const candidatesOf = (
  index: SearchIndex,
  { fresh, asOf, without }: ContentQuery,
  now: number,
): ItemSet => {
  const { listings, tagged } = index;
  const items = noItems(listings.length);
  items.addRange(
    0,
    fresh ? countSince(listings, now - FRESH_MS) : listings.length,
  );
  if (asOf && asOf !== index.asOf) {
    const [revision, newest] = asOf.split('_').map(Number);
    listings.forEach(({ addedIn, publishedAt }, position) => {
      if (addedIn > revision! || publishedAt > newest!) {
        items.remove(position);
      }
    });
  }
  if (without) {
    items.difference(
      tagged.anyOf(
        without.flatMap((id): Tag[] => [`pose:${id}`, `family:${id}`]),
      ),
    );
  }
  return items;
};

export const search = (
  index: SearchIndex,
  query: ContentQuery,
  now: number,
): ContentPage => {
  const { q, page = 1, sort = 'relevance' } = query;
  const clauses = q ? understand(index, q) : [];
  const candidates = candidatesOf(index, query, now);
  const { items, preferred } =
    clauses.length > 0
      ? match(index, clauses, candidates)
      : { items: q ? noItems(0) : candidates, preferred: [] };
  const passing = passingOf(index, query);
  const results = narrowed(items, passing);
  const total = results.size();
  const offset = (page - 1) * PAGE_SIZE;

  return {
    items: pageOf(
      ranksOf(index, results, preferred, sort),
      offset,
      Math.min(PAGE_SIZE, total - offset),
    ).map(position => index.listings[position]!.card),
    total,
    asOf: query.asOf ?? index.asOf,
    understood: clauses.flatMap(({ chips, words }) =>
      chips.map(({ filter, value }) => ({
        filter,
        value,
        start: words[0]!.start,
        end: words.at(-1)!.end,
      })),
    ),
    facets: query.facets ? countFacets(index, items, passing) : undefined,
  };
};
