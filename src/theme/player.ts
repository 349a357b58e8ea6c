import { DARK, type Colors } from './colors';

/** Used in both the light and the dark system theme. */
export const PLAYER_COLORS: Colors = {
  ...DARK,
  tint: '#26405A',
  page: '#1C1A45',
  card: '#2B2957',
  ink: '#FFFFFF',
  muted: '#BEBCDC',
  hairline: '#454373',
  outline: '#8886B0',
  scrim: 'rgba(14, 12, 36, 0.75)',
};

/** From top to bottom. */
export const PLAYER_GRADIENT = ['#2E2B6B', PLAYER_COLORS.page, '#12102B'];

export const LETTERBOX_COLOR = '#000000';
