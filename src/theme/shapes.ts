export const SPACE = {
  chips: 8,
  cards: 12,
  padding: 16,
  gutter: 20,
  sections: 24,
};

export const RADII = { button: 12, card: 16, tile: 18, chip: 20, hero: 24 };

export const SHADOWS = {
  card: '0 2px 8px rgba(16, 24, 40, 0.08)',
  tile: '0 3px 6px rgba(16, 24, 40, 0.15)',
  hero: '0 10px 20px rgba(16, 24, 40, 0.1)',
  glow: '0 4px 8px rgba(40, 121, 93, 0.3)',
};

export const TOUCH_TARGET = 44;

/** Keeps a page's content to a readable width on a tablet. */
export const COLUMN = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} as const;
