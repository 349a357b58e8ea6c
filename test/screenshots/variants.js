const VIEWPORTS = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const LOCALES = { en: 'en-US', es: 'es-MX' };
const COLOR_SCHEMES = { light: 'light', dark: 'dark' };
const FONT_SCALES = { normal: 1, large: 1.5 };

const DIMENSIONS = [VIEWPORTS, LOCALES, COLOR_SCHEMES, FONT_SCALES];

export const BASE_VARIANT = '390-en-light-normal';

/** Every pair of values from two dimensions occurs in at least one of these. */
export const DEFAULT_VARIANTS = [
  BASE_VARIANT,
  '390-es-dark-large',
  '320-en-dark-normal',
  '320-es-light-large',
  'tablet-en-light-large',
  'tablet-es-dark-normal',
];

export const ALL_VARIANTS = DIMENSIONS.map(Object.keys).reduce(
  (prefixes, values) =>
    prefixes.flatMap(prefix => values.map(value => `${prefix}-${value}`)),
);

/** Converts a variant name into Playwright options. */
export const getVariantOptions = variant => {
  const [viewport, locale, colorScheme, fontScale] = variant
    .split('-')
    .map((value, index) => DIMENSIONS[index][value]);
  return { viewport, locale, colorScheme, fontScale };
};
