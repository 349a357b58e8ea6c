import type { AppStore, RootState } from './types';

/** Calls `onChange` each time the selected value changes. Returns the unsubscribe function. */
export const watch = <T>(
  store: AppStore,
  select: (state: RootState) => T,
  onChange: (value: T) => void,
  isEqual?: (previous: T, next: T) => boolean,
): (() => void) => {
  let current = select(store.getState());
  return store.subscribe(() => {
    const previous = current;
    current = select(store.getState());
    if (current !== previous && !isEqual?.(previous, current)) {
      onChange(current);
    }
  });
};
