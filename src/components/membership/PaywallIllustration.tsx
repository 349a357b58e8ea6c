import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { RADII, useColors } from '../../theme';

/** Decorative SVG: a seated figure beside a lake at sunrise. */
export const PaywallIllustration: FC = () => {
  const { tint, brand, highlight } = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 110"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect width={350} height={110} fill={tint} />
        <Circle cx={226} cy={62} r={48} fill={highlight} opacity={0.22} />
        <Circle cx={226} cy={62} r={30} fill={highlight} />
        <Rect y={72} width={350} height={38} fill={tint} />
        <Path
          d="M0 38C40 16 86 30 122 50S172 70 196 72H0zM350 34C312 28 288 62 252 72H350z"
          fill={brand}
          opacity={0.3}
        />
        <Rect y={72} width={350} height={38} fill={brand} opacity={0.14} />
        <Path
          d="M194 81h64M207 90h38M219 99h14"
          stroke={highlight}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path d="M0 90C50 84 128 86 178 110H0z" fill={brand} opacity={0.45} />
        <Circle cx={86} cy={37} r={8.5} fill={brand} />
        <Path
          d="M86 56v24"
          stroke={brand}
          strokeWidth={17}
          strokeLinecap="round"
        />
        <Path
          d="M79 54 70 73 59 81M93 54l9 19 11 8"
          stroke={brand}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Path
          d="M84 83 62 88l32 4M88 83l22 5-32 4"
          stroke={brand}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 350 / 110,
    borderRadius: RADII.tile,
    overflow: 'hidden',
  },
});
