import range from 'lodash/range';
import type { FC } from 'react';
import Svg, { Circle, Line, Path, type LineProps } from 'react-native-svg';
import { CERTIFICATE_COLORS, PAGE_MARGIN, PAGE_SIZE } from './certificateTheme';

const { accent, accentLight, brand } = CERTIFICATE_COLORS;

const WIDTH = PAGE_SIZE.width - 2 * PAGE_MARGIN;
const HEIGHT = 170;
const SUN = { x: WIDTH / 2, y: 118, radius: 54 };
const RAY_START_RADIUS = SUN.radius + 14;
const RAY_ANGLES_DEGREES = range(15, 166, 7.5);

const WAVES = [
  { y: 112, amplitude: 22, color: '#CFE5D6' },
  { y: 132, amplitude: -26, color: '#6FAE93' },
  { y: 154, amplitude: 20, color: brand },
];

const getRayEndpoints = (degrees: number, length: number): LineProps => {
  const radians = (degrees * Math.PI) / 180;
  const endRadius = RAY_START_RADIUS + length;
  return {
    x1: SUN.x + RAY_START_RADIUS * Math.cos(radians),
    y1: SUN.y - RAY_START_RADIUS * Math.sin(radians),
    x2: SUN.x + endRadius * Math.cos(radians),
    y2: SUN.y - endRadius * Math.sin(radians),
  };
};

/** One period of a wave centered on `y`, closed along the bottom edge. */
const buildWavePath = (y: number, amplitude: number): string =>
  `M0 ${y} q${WIDTH / 4} ${-amplitude} ${WIDTH / 2} 0 t${WIDTH / 2} 0 V${HEIGHT} H0 z`;

export const CertificateArt: FC = () => (
  <Svg aria-hidden width={WIDTH} height={HEIGHT}>
    {RAY_ANGLES_DEGREES.map((degrees, index) => (
      <Line
        key={degrees}
        {...getRayEndpoints(degrees, index % 2 === 0 ? 42 : 22)}
        stroke={accent}
        strokeWidth={1.6}
      />
    ))}
    <Circle cx={SUN.x} cy={SUN.y} r={SUN.radius} fill={accent} />
    <Circle
      cx={SUN.x}
      cy={SUN.y}
      r={SUN.radius - 8}
      fill="none"
      stroke={accentLight}
      strokeWidth={1.6}
    />
    {WAVES.map(({ y, amplitude, color }) => (
      <Path key={y} d={buildWavePath(y, amplitude)} fill={color} />
    ))}
  </Svg>
);
