import range from 'lodash/range';
import { describe, expect, test, vi } from 'vitest';
import { api } from '../../src/services/api';
import { CatalogService } from '../../src/services/catalog/CatalogService';
import { accountReceived } from '../../src/store/account/accountSlice';
import { limitQueryCache } from '../../src/store/cache/limitQueryCache';
import { prefetchHome } from '../../src/store/cache/prefetchHome';
import { refetchActiveQueries } from '../../src/store/cache/refetchActiveQueries';
import { storedPages } from '../../src/store/catalog/storedCatalog';
import { createTestStore } from '../support/store';

const { item, search } = CatalogService.endpoints;
const { onFocus, onFocusLost, onOffline, onOnline } = api.internalActions;
const UNSUBSCRIBED = { subscribe: false };

const createCache = () => {
  const request = vi.fn(async () => ({
    data: { id: 'flow', lessons: [], items: [], total: 100 },
  }));
  const store = createTestStore({
    http: { request },
    device: { clock: { now: Date.now } },
  });
  refetchActiveQueries(store);
  limitQueryCache(store);
  return {
    store,
    getCachedArgs: endpointName =>
      api.util.selectCachedArgsForQuery(store.getState(), endpointName),
    async getRequestedUrls() {
      await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
      return request.mock.calls.map(([{ url }]) => url);
    },
  };
};

describe.each([
  ['a return to the foreground', [onFocusLost(), onFocus()]],
  ['a reconnect', [onOffline(), onOnline()]],
])('%s', (_description, actions) => {
  test('refetches only the subscribed queries', async () => {
    const { store, getRequestedUrls } = createCache();
    await store.dispatch(item.initiate('closed', UNSUBSCRIBED));
    await store.dispatch(item.initiate('open'));

    actions.forEach(store.dispatch);

    expect(await getRequestedUrls()).toEqual([
      '/content/closed',
      '/content/open',
      '/content/open',
    ]);
  });

  test('keeps an unsubscribed query cached', async () => {
    const { store, getCachedArgs } = createCache();
    const subscription = store.dispatch(item.initiate('flow'));
    await subscription;
    subscription.unsubscribe();

    actions.forEach(store.dispatch);

    expect(getCachedArgs('item')).toEqual(['flow']);
  });
});

describe('a search with two pages', () => {
  const fetchTwoPages = async store => {
    await store.dispatch(search.initiate({}));
    await store.dispatch(search.initiate({}, { direction: 'forward' }));
  };

  test('is not refetched on a return to the foreground', async () => {
    const { store, getRequestedUrls } = createCache();
    await fetchTwoPages(store);

    store.dispatch(onFocusLost());
    store.dispatch(onFocus());

    expect(await getRequestedUrls()).toHaveLength(2);
  });

  test('is stored without its second page', async () => {
    const { store } = createCache();
    await fetchTwoPages(store);

    const [entry] = Object.values(
      storedPages.trim(storedPages.select(store.getState())),
    );

    expect(entry.data.pages).toHaveLength(1);
    expect(entry.data.pageParams).toEqual([{ page: 1 }]);
  });
});

describe('the limit on cached searches', () => {
  const fetchSearches = async (store, count) => {
    for (const index of range(count)) {
      vi.setSystemTime(Date.now() + 1000);
      await store.dispatch(search.initiate({ q: `${index}` }, UNSUBSCRIBED));
    }
    vi.useRealTimers();
  };

  test('evicts the oldest beyond 25', async () => {
    const { store, getCachedArgs } = createCache();

    await fetchSearches(store, 30);

    expect(getCachedArgs('search')).toEqual(
      range(5, 30).map(index => ({ q: `${index}` })),
    );
  });

  test('does not evict a subscribed search', async () => {
    const { store, getCachedArgs } = createCache();
    await store.dispatch(search.initiate({ q: 'open' }));

    await fetchSearches(store, 30);

    expect(getCachedArgs('search')).toContainEqual({ q: 'open' });
  });
});

describe('prefetchHome', () => {
  test('does not wait for the account', async () => {
    const { store, getRequestedUrls } = createCache();

    store.dispatch(prefetchHome);

    expect(await getRequestedUrls()).toEqual([
      '/content',
      '/for-you',
      '/daily-mantra',
    ]);
  });

  test('requests nothing before onboarding', async () => {
    const { store, getRequestedUrls } = createCache();
    store.dispatch(accountReceived({ user: { onboarded: false } }));

    store.dispatch(prefetchHome);

    expect(await getRequestedUrls()).toEqual([]);
  });
});
