import type { AppStore, RootState } from './types';

/** Calls back each time the selected value changes. Returns the way to stop. */
export const watch = <T>(
  store: AppStore,
  select: (state: RootState) => T,
  onChange: (value: T) => void,
): (() => void) => {
  let last = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) {
      last = value;
      onChange(value);
    }
  });
};
