import type { FC } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { CERTIFICATE_COLORS, PAGE_MARGIN } from './certificateTheme';

const ORNAMENT_SIZE = 132;
const OUTER_PETAL = 'M58 -11 Q98 -26 126 0 Q98 26 58 11';
const INNER_PETAL = 'M40 -8 Q68 -19 88 0 Q68 19 40 8';
const OUTER_PETAL_ANGLES = [0, 22.5, 45, 67.5, 90];
const INNER_PETAL_ANGLES = [11.25, 33.75, 56.25, 78.75];

/** One quadrant of a lotus, centered on the top left corner. */
const CornerOrnament: FC<ViewProps> = ({ style }) => (
  <View style={[styles.ornament, style]}>
    <Svg aria-hidden width={ORNAMENT_SIZE} height={ORNAMENT_SIZE}>
      <G
        fill={CERTIFICATE_COLORS.background}
        stroke={CERTIFICATE_COLORS.accent}
        strokeWidth={1.5}
      >
        {OUTER_PETAL_ANGLES.map(angle => (
          <Path key={angle} d={OUTER_PETAL} transform={`rotate(${angle})`} />
        ))}
        {INNER_PETAL_ANGLES.map(angle => (
          <Path
            key={angle}
            d={INNER_PETAL}
            fill={CERTIFICATE_COLORS.accentLight}
            transform={`rotate(${angle})`}
          />
        ))}
        <Circle r={44} />
        <Circle r={36} fill={CERTIFICATE_COLORS.accent} />
      </G>
    </Svg>
  </View>
);

export const CertificateBorder: FC = () => (
  <>
    <CornerOrnament style={styles.leftOrnament} />
    <CornerOrnament style={styles.rightOrnament} />
    <View style={styles.innerBorder} />
    <View style={styles.outerBorder} />
  </>
);

const styles = StyleSheet.create({
  ornament: { position: 'absolute', top: PAGE_MARGIN },
  leftOrnament: { left: PAGE_MARGIN },
  rightOrnament: { right: PAGE_MARGIN, transform: [{ scaleX: -1 }] },
  innerBorder: {
    position: 'absolute',
    inset: PAGE_MARGIN,
    borderWidth: 2,
    borderColor: CERTIFICATE_COLORS.brand,
  },
  outerBorder: {
    position: 'absolute',
    inset: PAGE_MARGIN - 11,
    borderWidth: 4,
    borderColor: CERTIFICATE_COLORS.accent,
  },
});
