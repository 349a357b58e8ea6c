import type { Benefit } from '@remanso/core/model/catalog';

export const LIGHT = {
  brand: '#28795D',
  onBrand: '#FFFFFF',
  tint: '#E8F5E8',
  page: '#F7F8FA',
  card: '#FFFFFF',
  ink: '#1A202C',
  muted: '#616F84',
  hairline: '#E2E8F0',
  outline: '#838FA1',
  error: '#C62828',
  errorTint: '#FFE8E8',
  /** For what is drawn over a picture or a benefit's colour. */
  onArt: '#FFFFFF',
  scrim: 'rgba(12, 16, 24, 0.66)',
  highlight: '#FFD54F',
};

export type Colors = typeof LIGHT;
export type Tone = keyof Colors;

export const DARK: Colors = {
  ...LIGHT,
  brand: '#6FCFA6',
  onBrand: '#0B2419',
  tint: '#1E3A2F',
  page: '#101715',
  card: '#1B2522',
  ink: '#EEF3F0',
  muted: '#A2B2AB',
  hairline: '#2E3B37',
  outline: '#74867F',
  error: '#FF9C94',
  errorTint: '#43201E',
};

export const BENEFIT_COLORS: Record<Benefit, string> = {
  'waking-energised': '#AC6600',
  calm: '#0B79D0',
  strength: '#E6175D',
  focus: '#9C27B0',
  sleep: '#673AB7',
  flexibility: '#3A863D',
  mobility: '#00866C',
  longevity: '#795548',
};

/** For icons and bars on a dark card, where BENEFIT_COLORS lack contrast. */
export const BENEFIT_COLORS_ON_DARK: Record<Benefit, string> = {
  'waking-energised': '#F0B04A',
  calm: '#64B5F6',
  strength: '#FF7DA6',
  focus: '#D68BE3',
  sleep: '#A98EE8',
  flexibility: '#81C784',
  mobility: '#4DC7AE',
  longevity: '#C4A193',
};
