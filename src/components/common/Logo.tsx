import type { FC } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../theme';

interface Props {
  size?: number;
}

/** A sun over still water. */
export const Logo: FC<Props> = ({ size = 120 }) => {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Circle cx={60} cy={60} r={60} fill={colors.tint} />
      <Path d="M42 56a18 18 0 0 1 36 0z" fill={colors.brand} />
      <Path
        d="M31 65h58M42 75h36M53 85h14"
        stroke={colors.brand}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
};
