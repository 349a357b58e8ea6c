import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

export const useScreenShape = (): { isLandscape: boolean; isTall: boolean } => {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isTall: height >= MIN_TALL_HEIGHT };
};
