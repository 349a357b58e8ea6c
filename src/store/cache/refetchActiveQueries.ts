import { api } from '../../services/api';
import { selectIsForeground, selectIsOnline } from '../connection/selectors';
import type { Effect } from '../types';
import { watch } from '../watch';

/** A refetch would replace what is in use: a scrolled list, a chosen plan or the media of a playing class. */
const SKIPPED_ON_FOREGROUND = ['search', 'fit', 'stream', 'captions'];

/**
 * Refetches the subscribed queries on reconnect and on return to the foreground.
 * Replaces RTK Query's `refetchOnReconnect` and `refetchOnFocus`, which also
 * delete every unsubscribed entry, and with it the offline cache.
 */
export const refetchActiveQueries: Effect = store => {
  const { dispatch, getState } = store;
  const { getSubscriptionCount } = dispatch(api.util.getMiddlewareState())!;

  const refetchQueries = (skippedEndpoints: string[] = []): void => {
    const entries = api.util
      .selectAllQueryEntries(getState())
      .filter(entry => getSubscriptionCount(entry.queryCacheKey) > 0)
      .filter(
        entry => entry.error || !skippedEndpoints.includes(entry.endpointName),
      );
    for (const { endpointName, originalArgs } of entries) {
      // The type of `api` does not list injected endpoints.
      dispatch(
        api.util.prefetch(endpointName as never, originalArgs as never, {
          force: true,
        }),
      );
    }
  };

  const unsubscribers = [
    watch(store, selectIsOnline, isOnline => isOnline && refetchQueries()),
    watch(
      store,
      selectIsForeground,
      isForeground => isForeground && refetchQueries(SKIPPED_ON_FOREGROUND),
    ),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
};
