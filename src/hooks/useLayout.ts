import { useWindowDimensions } from 'react-native';
import { COLUMN } from '../theme';

/** The narrowest window, at font scale 1, whose rows fit both text and decoration. */
const MIN_REGULAR_WIDTH = 300;

/** True when large text needs the width that icons and posters normally take. */
export const useIsTextOversized = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};

/** The distance from the content column to the window's edge. It is 0 on a phone. */
export const useColumnMargin = (): number =>
  Math.max(0, (useWindowDimensions().width - COLUMN.maxWidth) / 2);
