import { configureStore } from '@reduxjs/toolkit';
import { api } from '../../src/services/api';
import { rootReducer } from '../../src/store/rootReducer';

/** The app's Redux store, without persistence or effects. `extra` is passed to its thunks. */
export const createTestStore = extra =>
  configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
