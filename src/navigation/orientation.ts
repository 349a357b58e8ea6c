import { Dimensions } from 'react-native';

const TABLET_MIN_WIDTH = 600;

/** Outside the Player, phones stay in portrait and tablets rotate freely. */
export const getPageOrientation = (): 'default' | 'portrait_up' => {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_MIN_WIDTH
    ? 'default'
    : 'portrait_up';
};
