import type { FC } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../types/device';

export const Gradient: FC<GradientProps> = props => (
  <LinearGradient {...props} />
);
