export const IMAGE_SIZES = ['card', 'hero'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

/** Where a poster or portrait is, both under MEDIA_DIR and under PUBLIC_URL. */
export const imagePath = (key: string, size: ImageSize): string =>
  `images/${key}-${size}.webp`;

export const imageUrl = (
  publicUrl: string,
  key: string,
  size: ImageSize,
): string => `${publicUrl}/${imagePath(key, size)}`;
