import { useIsFocused } from '@react-navigation/native';
import type { EqualityFn } from 'react-redux';
import type { RootState } from '../../store/types';
import { useAppSelector } from '../useStore';

const unchanged = (): boolean => true;

/** Holds its value while the screen is covered, so that playback renders nothing behind the Player. */
export const useSelectorInFocus = <T>(
  select: (state: RootState) => T,
  isEqual?: EqualityFn<T>,
): T => useAppSelector(select, useIsFocused() ? isEqual : unchanged);
