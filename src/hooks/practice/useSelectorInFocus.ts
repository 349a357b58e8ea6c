import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import type { EqualityFn } from 'react-redux';
import type { RootState } from '../../store/types';
import { useAppSelector, useAppStore } from '../useStore';

/**
 * Ignores store updates while the screen is unfocused, so that playback renders
 * nothing behind the Player. Unlike `useIsFocused`, it does not re-render on a
 * focus change unless the selected value is stale.
 */
export const useSelectorInFocus = <T>(
  select: (state: RootState) => T,
  isEqual: EqualityFn<T> = Object.is,
): T => {
  const navigation = useNavigation();
  const store = useAppStore();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  const value = useAppSelector(
    select,
    (previous, next) => isEqual(previous, next) || !navigation.isFocused(),
  );

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (!isEqual(value, select(store.getState()))) {
          forceRender();
        }
      }),
    [navigation, store, select, isEqual, value],
  );
  return value;
};
