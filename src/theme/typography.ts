import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

export const TYPE = {
  brand: {
    fontFamily: FONTS.extraBold,
    fontSize: 36,
    lineHeight: 44,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  headline: {
    fontFamily: FONTS.bold,
    fontSize: 26,
    lineHeight: 34,
    letterSpacing: -0.3,
  },
  figure: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;

/** Limits on the system's font scale. Larger type grows less, as it does in the systems' own apps. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  brand: 1.2,
  title: 1.3,
  headline: 1.3,
  figure: 1.4,
  section: 1.8,
  strong: 2,
  body: 2,
  label: 2,
  caption: 2,
  tag: 2,
  eyebrow: 2,
};
