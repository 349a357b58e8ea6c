import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { getScreenshotPath } from './output.js';
import { BASE_VARIANT, getVariantOptions } from './variants.js';

const COMPOSITE_PATH = fileURLToPath(
  new URL('../../docs/screens.webp', import.meta.url),
);
const SCENARIO_NAMES = [
  'Home-full',
  'Explore-browse',
  'Detail-full',
  'Player-audio',
  'Progress-full',
];
const GAP = 28;
const CORNER_RADIUS = 32;
const BACKGROUND_COLOR = '#dfe6e3';

const { width, height } = getVariantOptions(BASE_VARIANT).viewport;

const roundCorners = path => {
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`;
  return sharp(path)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
};

/** Writes the README's picture, unless one of its screenshots has not been taken. */
export const writeComposite = async () => {
  const paths = SCENARIO_NAMES.map(name =>
    getScreenshotPath(BASE_VARIANT, name),
  );
  if (!paths.every(existsSync)) {
    return;
  }
  const images = await Promise.all(paths.map(roundCorners));
  await sharp({
    create: {
      width: GAP + images.length * (width + GAP),
      height: height + 2 * GAP,
      channels: 3,
      background: BACKGROUND_COLOR,
    },
  })
    .composite(
      images.map((input, index) => ({
        input,
        left: GAP + index * (width + GAP),
        top: GAP,
      })),
    )
    .webp({ quality: 92 })
    .toFile(COMPOSITE_PATH);
};
