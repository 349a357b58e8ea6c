import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import range from 'lodash/range';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { CatalogService } from '../../src/services/catalog/CatalogService';
import {
  cardsReceived,
  cardsRetained,
  selectCard,
} from '../../src/store/catalog/cardsSlice';
import { createPersistence } from '../../src/store/persistence';
import {
  recordProgress,
  setGoal,
  toggleSaved,
} from '../../src/store/practice/actions';
import { recordsQueued } from '../../src/store/practice/practiceSlice';
import { selectSavedIds } from '../../src/store/practice/selectors';
import { STORED_PARTS } from '../../src/store/storedParts';
import storedState from '../fixtures/storedState.json';
import { createTestStore } from '../support/store';

const USER_ID = 'member';
const NOW = '2027-01-08T12:02:00.000Z';
const SAVE = {
  contentId: 'flow',
  saved: true,
  updatedAt: '2027-01-07T09:00:00.000Z',
};

const storage = createAsyncStorage('in-memory');

/** Simulates a launch: a new store, restored from storage, that persists its changes. */
const launchStore = async () => {
  const store = createTestStore({
    http: { request: async () => ({ data: { items: [] } }) },
    device: { clock: { now: () => Date.parse(NOW) } },
  });
  const onError = vi.fn();
  const persistence = createPersistence(
    store,
    storage,
    USER_ID,
    STORED_PARTS,
    onError,
  );
  await persistence.restore();
  persistence.follow();
  return { store, persistence, onError };
};

const receiveCards = ids => cardsReceived(ids.map(id => ({ id: String(id) })));

afterEach(async () => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  await storage.clear();
});

describe('the queue', () => {
  test.each([
    ['invalid JSON', '{"version":1,"val'],
    ['null', '{"version":1,"value":null}'],
    ['missing fields', '{"version":1,"value":{"records":{}}}'],
  ])('is restored when a cache holds %s', async (_description, json) => {
    (await launchStore()).store.dispatch(recordsQueued({ saves: [SAVE] }));
    await storage.setItem(`${USER_ID}/practice/archive`, json);

    const { store, onError } = await launchStore();

    expect(selectSavedIds(store.getState())).toEqual(['flow']);
    expect(onError).toHaveBeenCalledOnce();
  });

  test('survives discarding the caches', async () => {
    const firstLaunch = await launchStore();
    firstLaunch.store.dispatch(recordsQueued({ saves: [SAVE] }));
    await firstLaunch.persistence.discard(['cache']);

    const { store } = await launchStore();

    expect(selectSavedIds(store.getState())).toEqual(['flow']);
  });
});

describe('the cache', () => {
  test('ignores an entry of another version', async () => {
    const value = { ids: ['flow'], byId: { flow: { id: 'flow' } } };
    await storage.setItem(
      `${USER_ID}/cards`,
      JSON.stringify({ version: 0, value }),
    );

    const { store } = await launchStore();

    expect(selectCard(store.getState(), 'flow')).toBeUndefined();
  });

  test('stores only the newest megabyte of responses', async () => {
    vi.useFakeTimers();
    const firstLaunch = await launchStore();
    for (const index of range(30)) {
      const value = {
        id: `item-${index}`,
        lessons: [],
        bodyHtml: 'x'.repeat(100_000),
      };
      firstLaunch.store.dispatch(
        CatalogService.util.upsertQueryEntries([
          { endpointName: 'item', arg: value.id, value },
        ]),
      );
      await vi.advanceTimersByTimeAsync(5000);
    }

    const { store } = await launchStore();

    const cachedIds = CatalogService.util.selectCachedArgsForQuery(
      store.getState(),
      'item',
    );
    expect(cachedIds.sort()).toEqual(
      range(21, 30).map(index => `item-${index}`),
    );
  });

  test('is not rewritten when a refetch returns the same response', async () => {
    vi.useFakeTimers();
    const { store } = await launchStore();
    const fetchAndReadStorage = async () => {
      await store.dispatch(
        CatalogService.endpoints.teachers.initiate(undefined, {
          forceRefetch: true,
        }),
      );
      await vi.advanceTimersByTimeAsync(5000);
      return storage.getItem(`${USER_ID}/lists`);
    };

    const firstJson = await fetchAndReadStorage();

    expect(firstJson).toContain('fulfilledTimeStamp');
    expect(await fetchAndReadStorage()).toBe(firstJson);
  });

  test('evicts the oldest cards beyond 800', () => {
    const store = createTestStore();
    store.dispatch(receiveCards(['oldest']));
    store.dispatch(receiveCards(range(800)));

    expect(store.getState().cards.ids).toEqual(range(800).map(String));
  });

  test('does not evict a retained card', () => {
    const store = createTestStore();
    store.dispatch(receiveCards(['saved']));
    store.dispatch(receiveCards(range(500)));
    store.dispatch(cardsRetained(['saved']));
    store.dispatch(receiveCards(range(500, 1000)));

    expect(selectCard(store.getState(), 'saved')).toEqual({ id: 'saved' });
  });
});

// Installed phones hold data in this format. If a test here fails, add a migration: do not edit the fixture.
describe('the stored format', () => {
  test.each(['practice/queue', 'reminders'])(
    'of %s is restored unchanged',
    async name => {
      await storage.setItem(
        `${USER_ID}/${name}`,
        JSON.stringify(storedState[name]),
      );

      const { store } = await launchStore();

      const part = STORED_PARTS.find(candidate => candidate.name === name);
      expect(part.select(store.getState())).toEqual(storedState[name].value);
    },
  );

  test('is what the queue is written in', async () => {
    vi.stubEnv('TZ', 'UTC');
    const { store } = await launchStore();
    const card = storedState.cards.value.byId['sunrise-standing-flow'];
    const session = {
      id: '6yTG5GuQio23zg1aJXNfR',
      startedAt: '2027-01-08T12:00:00.000Z',
      timeZone: 'UTC',
      secondsPlayed: 118,
      updatedAt: NOW,
    };

    store.dispatch(
      recordProgress({
        card,
        positionSec: 118,
        percent: 19.6,
        completed: false,
        session,
      }),
    );
    store.dispatch(toggleSaved(card));
    store.dispatch(
      setGoal({ metric: 'sessions', target: 2, weekStartsOn: 'mon' }),
    );

    const json = await storage.getItem(`${USER_ID}/practice/queue`);
    expect(JSON.parse(json)).toEqual(storedState['practice/queue']);
  });
});
