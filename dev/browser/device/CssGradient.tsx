import type { FC } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../../src/types/device';

export const CssGradient: FC<GradientProps> = ({ colors, style, children }) => (
  <View
    style={[
      style,
      { backgroundImage: `linear-gradient(${colors.join()})` } as ViewStyle,
    ]}
  >
    {children}
  </View>
);
