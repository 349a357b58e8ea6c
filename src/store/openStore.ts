import { configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../services/api';
import type { Extra } from '../services/extra';
import { createAccountHttp } from '../services/http/createAccountHttp';
import { createHttp } from '../services/http/createHttp';
import { prefetchHome } from './cache/prefetchHome';
import { EFFECTS } from './effects';
import { createPersistence } from './persistence';
import { rootReducer } from './rootReducer';
import { storage } from './storage';
import { STORED_PARTS } from './storedParts';
import type { AppStore } from './types';

export type Host = Omit<Extra, 'http'>;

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

export const openVisitorStore = (host: Host): OpenedStore => {
  const store = createStore({ ...host, http: createHttp(host.device.apiUrl) });
  return {
    userId: null,
    store,
    // Cancels the cache's removal timers, which would keep the store in memory.
    close: () => store.dispatch(api.util.resetApiState()),
  };
};

/** Each account has a store and a client of its own, so nothing passes between two. */
export const openAccountStore = async (
  userId: string,
  host: Host,
  firstAction?: UnknownAction,
): Promise<OpenedStore> => {
  const { apiUrl, vault, crashes } = host.device;
  const life = new AbortController();
  const http = createAccountHttp(apiUrl, life.signal, {
    vault,
    onEnded(reason) {
      if (!life.signal.aborted) {
        host.leave(reason);
      }
    },
  });
  const extra = { ...host, http };
  const store = createStore(extra);
  const persistence = createPersistence(
    store,
    storage,
    userId,
    STORED_PARTS,
    crashes.record,
  );

  await persistence.restore();
  const stopStoring = persistence.follow();
  if (firstAction) {
    store.dispatch(firstAction);
  }
  const stops = [stopStoring, ...EFFECTS.map(start => start(store, extra))];
  store.dispatch(prefetchHome);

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
