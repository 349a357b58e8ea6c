import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Extra } from '../services/extra';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Extra,
  UnknownAction
>;

/** Runs while an account is signed in, and returns the way to stop it. */
export type Effect = (store: AppStore, extra: Extra) => () => void;
