import { memo, type FC } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { CERTIFICATE_COLORS } from './certificateTheme';

const QUIET_ZONE_MODULES = 4;

interface Props {
  text: string;
  size: number;
}

export const QrCode: FC<Props> = memo(({ text, size }) => {
  const { data: rows, size: moduleCount } = encode(text, {
    border: QUIET_ZONE_MODULES,
  });
  const modulePaths = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${moduleCount} ${moduleCount}`}
    >
      <Rect
        width={moduleCount}
        height={moduleCount}
        rx={2}
        fill={CERTIFICATE_COLORS.background}
      />
      <Path d={modulePaths.join('')} fill={CERTIFICATE_COLORS.text} />
    </Svg>
  );
});
