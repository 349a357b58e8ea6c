import { selectStanding, type Standing } from '../../store/practice/standing';
import { useDevice } from '../useDevice';
import { useSelectorInFocus } from './useSelectorInFocus';

export const useStanding = (): Standing => {
  const { clock } = useDevice();
  return useSelectorInFocus(state => selectStanding(state, clock.now()));
};
