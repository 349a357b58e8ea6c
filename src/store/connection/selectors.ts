import type { RootState } from '../types';

/** A hint for banners and retries. It can be wrong, so no request waits on it. */
export const selectIsOnline = (state: RootState): boolean =>
  state.api.config.online !== false;

export const selectIsForeground = (state: RootState): boolean =>
  state.api.config.focused;
