import { configureStore } from '@reduxjs/toolkit';
import { api } from '../services/api';
import type { Extra } from '../services/extra';
import { createHttp } from '../services/http/createHttp';
import { EFFECTS } from './effects';
import { createPersistence } from './persistence';
import { rootReducer } from './rootReducer';
import { STORED_PARTS } from './storedParts';
import type { AppStore } from './types';

export interface OpenedStore {
  userId: string | null;
  store: AppStore;
  close(): void;
  discardStored?(erase: boolean): Promise<void>;
}

const createStore = (extraArgument: Extra): AppStore =>
  configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      // The two checks walk the whole cache on every action.
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // Frames and timers stop while audio plays under a locked screen.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });

/** Each account has a store and a client of its own, so nothing passes between two. */
export const openStore = async (
  userId: string | null,
  host: Omit<Extra, 'http'>,
): Promise<OpenedStore> => {
  const { apiUrl, vault, crashes } = host.device;
  const life = new AbortController();
  const bearer = userId ? { vault, onRefused: () => host.leave() } : undefined;
  const extra = { ...host, http: createHttp(apiUrl, life.signal, bearer) };
  const store = createStore(extra);
  crashes.identify(userId);
  if (!userId) {
    return { userId, store, close: () => life.abort() };
  }

  const persistence = createPersistence(
    store,
    userId,
    STORED_PARTS,
    crashes.record,
  );
  await persistence.restore();
  const stops = [
    persistence.follow(),
    ...EFFECTS.map(start => start(store, extra)),
  ];
  return {
    userId,
    store,
    close() {
      stops.forEach(stop => stop());
      life.abort();
      store.dispatch(api.util.resetApiState());
    },
    discardStored: erase =>
      persistence.discard(erase ? ['cache', 'queue'] : ['cache']),
  };
};
