import type { FC } from 'react';
import { Image, StyleSheet } from 'react-native';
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
import { useColors } from '../../theme';
import type { Scene } from './scenes';

const CANVAS = { width: 360, height: 440 };
const FIGURE = { size: 240, bottom: 62 };
const HILL_PATHS = [
  'M0 268q44-38 96-8t98 22 166-36V340H0z',
  'M0 306q70-34 150 0t210-22V340H0z',
  'M0 312q70 0 150 28H0zM360 308q-80 4-146 32h146z',
];
const HALO_SCALES = [1.9, 1.45];
const RIPPLE_PATH =
  'M14 352h34M6 362h18M306 350h40M330 360h22M24 398h30M300 400h32';
const BOTTOM_EDGE_PATH = 'M0 412q180 52 360 0v30H0z';

interface Props {
  scene: Scene;
  width: number;
  height: number;
}

/** The sky and hills stretch to any aspect ratio, so the figure is never cropped. */
export const SceneArt: FC<Props> = ({
  scene: { name, sky, hills, water, sun, skyPaths, figure },
  width,
  height,
}) => {
  const colors = useColors();
  const scale = Math.min(width, height) / CANVAS.width;
  const viewBox = {
    x: (CANVAS.width - width / scale) / 2,
    y: CANVAS.height - height / scale,
    width: width / scale,
    height: height / scale,
  };
  const figureLayout = {
    width: FIGURE.size * scale,
    height: FIGURE.size * scale,
    bottom: FIGURE.bottom * scale,
  };

  return (
    <>
      <Svg
        width={width}
        height={height}
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
      >
        <Defs>
          <LinearGradient id={`${name}-sky`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={sky[0]} />
            <Stop offset={0.75} stopColor={sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect {...viewBox} fill={`url(#${name}-sky)`} />
        {HALO_SCALES.map(haloScale => (
          <Circle
            key={haloScale}
            {...sun}
            r={sun.r * haloScale}
            opacity={0.16}
          />
        ))}
        <Circle {...sun} />
        <G
          transform={`translate(${viewBox.x} 0) scale(${viewBox.width / CANVAS.width} 1)`}
        >
          {HILL_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={hills[index]} />
          ))}
          <Rect y={339} width={CANVAS.width} height={100} fill={water} />
          <Path d={BOTTOM_EDGE_PATH} fill={colors.page} />
        </G>
        <Ellipse cx={180} cy={376} rx={136} ry={17} fill={hills[0]} />
        <Ellipse cx={180} cy={370} rx={120} ry={13} fill={hills[2]} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {skyPaths.map(path => (
            <Path key={path.d} {...path} />
          ))}
          <Path
            d={RIPPLE_PATH}
            stroke={sun.fill}
            strokeWidth={3}
            opacity={0.45}
          />
        </G>
      </Svg>
      <Image source={figure} style={[styles.figure, figureLayout]} />
    </>
  );
};

const styles = StyleSheet.create({
  figure: { position: 'absolute', alignSelf: 'center' },
});
