import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { IMAGE_SIZES, imagePath, type ImageSize } from '../../media/images';
import { singleFile, unusable, type MediaHandler, type Target } from './source';

const WIDTHS: Record<ImageSize, number> = { card: 480, hero: 1200 };

export const writeImageSizes = async (
  image: string | Buffer,
  { key, draft, mediaDir }: Target,
): Promise<void> => {
  for (const size of IMAGE_SIZES) {
    await sharp(image)
      .autoOrient()
      .resize(WIDTHS[size], 2 * WIDTHS[size], {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .webp({ effort: 2 })
      .toFile(join(draft, size));
    await rename(join(draft, size), join(mediaDir, imagePath(key, size)));
  }
};

export const imageHandler: MediaHandler = {
  async read(path) {
    // Only decoding it whole shows that a file was cut short.
    await sharp(path)
      .resize(8, 8, { fit: 'fill' })
      .toBuffer()
      .catch(() => {
        throw unusable('the image is damaged, or is not JPEG, PNG or WebP');
      });
    return singleFile(path, 'image');
  },

  keyOf: hash => hash,

  write: ({ folder, files }, target) =>
    writeImageSizes(join(folder, files[0]), target),
};
