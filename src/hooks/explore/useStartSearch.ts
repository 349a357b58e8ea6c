import { useNavigation } from '@react-navigation/native';
import { SCREENS } from '../../navigation/screens';
import { searchStarted, type Choices } from '../../store/explore/exploreSlice';
import { useAppDispatch } from '../useStore';

/** Shows Explore with these filters alone. */
export const useStartSearch = (): ((choices: Choices) => void) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return choices => {
    dispatch(searchStarted(choices));
    navigation.navigate(SCREENS.tabs, { screen: SCREENS.explore });
  };
};
