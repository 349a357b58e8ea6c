import type { FC } from 'react';
import Svg, { G, Path } from 'react-native-svg';

export const GoogleLogo: FC = () => (
  <Svg aria-hidden width={20} height={20} viewBox="-24 -24 48 48">
    <G fill="none" strokeWidth={9}>
      <Path d="M12.7-14.1A19 19 0 0 0-17.1-8.3" stroke="#EA4335" />
      <Path d="M-17.1-8.3A19 19 0 0 0-17.1 8.3" stroke="#FBBC05" />
      <Path d="M-17.1 8.3A19 19 0 0 0 12.2 14.6" stroke="#34A853" />
      <Path d="M12.2 14.6A19 19 0 0 0 19 0H0" stroke="#4285F4" />
    </G>
  </Svg>
);
