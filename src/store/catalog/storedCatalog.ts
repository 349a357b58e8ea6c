import { createSelector } from '@reduxjs/toolkit';
import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import pickBy from 'lodash/pickBy';
import { shallowEqual } from 'react-redux';
import { cacheRestored, type ApiCache } from '../../services/api';
import { storedPart, type StoredPart } from '../persistence';
import type { RootState } from '../types';
import { cardsRestored } from './cardsSlice';

// Android cannot read back a value of more than about 2 MB.
const MAX_JSON_LENGTH = 1_000_000;
const WRITE_EVERY_MS = 2000;
/** Their entries contain signed URLs, which expire and must not be written to disk. */
const UNPERSISTED_ENDPOINTS = ['stream', 'captions'];

type Queries = ApiCache['queries'];

/** A restored search refetches only its first page, and its later pages would evict other screens. */
const dropLaterPages = (entry: Queries[string]): Queries[string] => {
  if (entry?.endpointName !== 'search') {
    return entry;
  }
  const { pages, pageParams } = entry.data as InfiniteData<unknown, unknown>;
  return {
    ...entry,
    data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) },
  } as Queries[string];
};

/** Keeps the newest entries that fit in MAX_JSON_LENGTH. */
const trimQueries = (queries: Queries): Queries => {
  const trimmed: Queries = {};
  let remainingLength = MAX_JSON_LENGTH;
  const entries = orderBy(
    Object.entries(mapValues(queries, dropLaterPages)),
    ([, entry]) => entry?.fulfilledTimeStamp,
    'desc',
  );
  for (const [key, entry] of entries) {
    const { length } = JSON.stringify(entry);
    if (length <= remainingLength) {
      remainingLength -= length;
      // `data` stays valid while a refetch is pending, and after one fails.
      trimmed[key] = {
        ...entry,
        status: QueryStatus.fulfilled,
        error: undefined,
      } as Queries[string];
    }
  }
  return trimmed;
};

const createQueriesPart = (
  name: string,
  matchesArgs: (args: unknown) => boolean,
): StoredPart =>
  storedPart<Queries>({
    name,
    version: 1,
    kind: 'cache',
    writeEveryMs: WRITE_EVERY_MS,
    select: createSelector(
      (state: RootState) => state.api.queries,
      queries =>
        pickBy(
          queries,
          entry =>
            entry?.data !== undefined &&
            !UNPERSISTED_ENDPOINTS.includes(entry.endpointName) &&
            matchesArgs(entry.originalArgs),
        ),
    ),
    // RTK Query keeps the `data` reference when a refetch returns an equal response.
    isEqual: (previous, next) =>
      shallowEqual(mapValues(previous, 'data'), mapValues(next, 'data')),
    trim: trimQueries,
    restore: queries =>
      cacheRestored({
        queries,
        mutations: {},
        provided: { tags: {}, keys: {} },
      } as ApiCache),
  });

/** Queries without an argument, such as the playlists. Browsing neither evicts nor rewrites them. */
export const storedLists = createQueriesPart(
  'lists',
  args => args === undefined,
);

export const storedPages = createQueriesPart(
  'pages',
  args => args !== undefined,
);

export const storedCards = storedPart({
  name: 'cards',
  version: 1,
  kind: 'cache',
  writeEveryMs: WRITE_EVERY_MS,
  select: state => state.cards,
  restore: cardsRestored,
});
