import type { FC } from 'react';
import { Text, type TextStyle } from 'react-native';
import { CERTIFICATE_COLORS, CERTIFICATE_FONTS } from './certificateTheme';

// Devanagari vowel signs are clipped at a smaller line height.
const LINE_HEIGHT_RATIO = 1.35;
const UPPERCASE_TRACKING_RATIO = 0.16;
const CONDENSED_TRACKING_RATIO = -0.02;

interface Props {
  fontSize: number;
  font?: keyof typeof CERTIFICATE_FONTS;
  color?: keyof typeof CERTIFICATE_COLORS;
  textAlign?: 'left' | 'center';
  uppercase?: boolean;
  condensed?: boolean;
  children: string;
}

/** Ignores the system font scale, because the certificate has a fixed layout. */
export const CertificateText: FC<Props> = ({
  fontSize,
  font = 'regular',
  color = 'muted',
  textAlign = 'center',
  uppercase,
  condensed,
  children,
}) => {
  const baseStyle: TextStyle = {
    color: CERTIFICATE_COLORS[color],
    fontFamily: CERTIFICATE_FONTS[font],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    textAlign,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[
        baseStyle,
        uppercase && { letterSpacing: fontSize * UPPERCASE_TRACKING_RATIO },
        condensed && { letterSpacing: fontSize * CONDENSED_TRACKING_RATIO },
      ]}
    >
      {uppercase ? children.toUpperCase() : children}
    </Text>
  );
};
