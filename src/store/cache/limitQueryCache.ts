import orderBy from 'lodash/orderBy';
import { api } from '../../services/api';
import type { AppStore, Effect, RootState } from '../types';
import { watch } from '../watch';

/** The endpoints whose cache gains an entry with each search or opened item. */
const MAX_ENTRIES_BY_ENDPOINT = {
  search: 25,
  firstPage: 20,
  item: 150,
  fit: 10,
};

const limitEndpointCache = (
  store: AppStore,
  endpointName: string,
  maxEntries: number,
): (() => void) => {
  const selectEntries = (state: RootState) =>
    api.util
      .selectAllQueryEntries(state)
      .filter(entry => entry.endpointName === endpointName);

  const evictOldestEntries = (): void => {
    const entries = orderBy(
      selectEntries(store.getState()),
      'startedTimeStamp',
      'desc',
    );
    for (const { originalArgs } of entries.slice(maxEntries)) {
      // The type of `api` does not list injected endpoints.
      store.dispatch(
        api.util.removeQueryData(endpointName as never, originalArgs as never, {
          onlyIfUnused: true,
        }),
      );
    }
  };

  return watch(store, state => selectEntries(state).length, evictOldestEntries);
};

/** Bounds the query cache by entry count; `keepUnusedDataFor` bounds it only by age. */
export const limitQueryCache: Effect = store => {
  const unsubscribers = Object.entries(MAX_ENTRIES_BY_ENDPOINT).map(
    ([endpointName, maxEntries]) =>
      limitEndpointCache(store, endpointName, maxEntries),
  );
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};
