import { useId, type FC } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type { Scene } from './scenes';

const HILLS = [
  'M0 268q44-38 96-8t98 22 166-36V340H0z',
  'M0 306q70-34 150 0t210-22V340H0z',
  'M0 312q70 0 150 28H0zM360 308q-80 4-146 32h146z',
];
const HALOS = [1.9, 1.45];
const RIPPLES = 'M-30 349h60M-18 358h36M-36 408h72M-22 418h44M-9 428h18';

interface Props {
  scene: Scene;
}

/** A figure on a stone in still water, drawn to fill its parent from the bottom up. */
export const SceneArt: FC<Props> = ({
  scene: { sky, hills, water, sun, marks, figure },
}) => {
  const skyId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 360 440"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sky[0]} />
          <Stop offset={0.7} stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={440} fill={`url(#${skyId})`} />
      {HALOS.map(scale => (
        <Circle key={scale} {...sun} r={sun.r * scale} opacity={0.16} />
      ))}
      <Circle {...sun} />
      {HILLS.map((d, index) => (
        <Path key={d} d={d} fill={hills[index]} />
      ))}
      <Rect y={339} width={360} height={101} fill={water} />
      <Ellipse cx={180} cy={382} rx={136} ry={17} fill={hills[0]} />
      <Ellipse cx={180} cy={376} rx={118} ry={13} fill={hills[2]} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {marks.map(mark => (
          <Path key={mark.d} {...mark} />
        ))}
        <Path
          d={RIPPLES}
          transform={`translate(${sun.cx})`}
          stroke={sun.fill}
          strokeWidth={3}
          opacity={0.5}
        />
        <G stroke={figure.color}>
          <Path d={figure.arms} strokeWidth={11} />
          <Path d={figure.legs} strokeWidth={14} />
          <Path d={figure.trunk} strokeWidth={25} />
        </G>
      </G>
      <Circle {...figure.head} fill={figure.color} />
    </Svg>
  );
};
