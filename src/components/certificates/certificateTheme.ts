import { Platform } from 'react-native';
import { FONTS } from '../../theme';

/** The layout size in points, with the aspect ratio of A4. */
export const PAGE_SIZE = { width: 840, height: 1188 };

export const PAGE_MARGIN = 30;

export const CERTIFICATE_FONTS = {
  ...FONTS,
  serif: Platform.select({ ios: 'Georgia', default: 'serif' }),
};

/** Independent of the color scheme, so that the exported image never varies. */
export const CERTIFICATE_COLORS = {
  background: '#FDFBF4',
  brand: '#1D5C46',
  accent: '#B8933F',
  accentLight: '#EBD9A6',
  text: '#1A202C',
  muted: '#5C665F',
};
