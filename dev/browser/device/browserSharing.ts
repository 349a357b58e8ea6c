import type { PngImage, Sharing } from '../../../src/types/sharing';

const downloadImage = ({ fileName, base64 }: PngImage): void => {
  const anchor = document.createElement('a');
  anchor.href = `data:image/png;base64,${base64}`;
  anchor.download = fileName;
  anchor.click();
};

/** A desktop browser has no share sheet, so both methods download the image. */
export const browserSharing: Sharing = {
  async shareImage(image) {
    downloadImage(image);
  },
  async saveImage(image) {
    downloadImage(image);
    return true;
  },
};
