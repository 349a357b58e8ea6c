import { useIsFocused } from '@react-navigation/native';
import { selectIsForeground } from '../store/connection/selectors';
import { useDevice } from './useDevice';
import { useAppSelector } from './useStore';

/** The time, read again whenever the screen comes back into view. */
export const useNow = (): Date => {
  useIsFocused();
  useAppSelector(selectIsForeground);
  return new Date(useDevice().clock.now());
};
