import type { FC } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { RADII } from '../../theme';
import { SCENES } from '../welcome/scenes';

const CANVAS = { width: 350, height: 128 };

const { sky, hills, water, sun, figure } = SCENES.find(
  scene => scene.name === 'calm',
)!;

/** The calm scene of Welcome, redrawn as a banner. */
export const PaywallIllustration: FC = () => (
  <View aria-hidden style={styles.frame}>
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect {...CANVAS} fill={sky[1]} />
      <Circle cx={175} cy={56} r={130} fill={sky[0]} opacity={0.35} />
      <Circle cx={175} cy={56} r={84} fill={sky[0]} opacity={0.45} />
      <Circle cx={175} cy={56} r={48} fill={sun.fill} />
      <Path d="M0 58q44-30 96-2t98 22 156-38v60H0z" fill={hills[0]} />
      <Path d="M0 78q70-22 146 6t204-18v34H0z" fill={hills[1]} />
      <Path d="M0 80q60 0 130 20H0zM350 78q-70 2-128 22h128z" fill={hills[2]} />
      <Rect y={99} width={CANVAS.width} height={29} fill={water} />
      <Path
        d="M26 109h34M16 118h18M286 109h40M310 118h22"
        stroke={sun.fill}
        strokeWidth={2.5}
        strokeLinecap="round"
        opacity={0.6}
      />
      <Ellipse cx={175} cy={114} rx={72} ry={8} fill={hills[2]} />
    </Svg>
    <Image source={figure} resizeMode="contain" style={styles.figure} />
  </View>
);

const styles = StyleSheet.create({
  frame: {
    aspectRatio: CANVAS.width / CANVAS.height,
    borderRadius: RADII.tile,
    overflow: 'hidden',
  },
  // The image has transparent space above the seated figure.
  figure: { position: 'absolute', bottom: '6%', width: '100%', height: '110%' },
});
