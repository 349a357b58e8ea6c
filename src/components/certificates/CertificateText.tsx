import type { FC } from 'react';
import { Text, type TextStyle } from 'react-native';
import { FONTS } from '../../theme';
import { CERTIFICATE_COLORS } from './certificateTheme';

// Devanagari vowel signs are clipped at a smaller line height.
const LINE_HEIGHT_RATIO = 1.35;
const UPPERCASE_TRACKING_RATIO = 0.16;

interface Props {
  fontSize: number;
  font?: keyof typeof FONTS;
  color?: keyof typeof CERTIFICATE_COLORS;
  textAlign?: 'left' | 'center';
  uppercase?: boolean;
  children: string;
}

/** Ignores the system font scale, because the certificate has a fixed layout. */
export const CertificateText: FC<Props> = ({
  fontSize,
  font = 'regular',
  color = 'muted',
  textAlign = 'center',
  uppercase,
  children,
}) => {
  const style: TextStyle = {
    color: CERTIFICATE_COLORS[color],
    fontFamily: FONTS[font],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    letterSpacing: uppercase ? fontSize * UPPERCASE_TRACKING_RATIO : 0,
    textAlign,
  };
  return (
    <Text allowFontScaling={false} style={style}>
      {uppercase ? children.toUpperCase() : children}
    </Text>
  );
};
