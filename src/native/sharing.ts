import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { PngImage, Sharing } from '../types/sharing';
import { copyToDownloads } from './files';

const MIME_TYPE = 'image/png';

const writeCacheFile = async (image: PngImage): Promise<string> => {
  // react-native-share's Android FileProvider exposes the cache directory.
  const path = `${BlobUtil.fs.dirs.CacheDir}/${image.fileName}`;
  await BlobUtil.fs.writeFile(path, image.base64, 'base64');
  return path;
};

/** Resolves to false if the user dismisses the sheet. */
const openShareSheet = async (path: string): Promise<boolean> => {
  const { success } = await Share.open({
    url: `file://${path}`,
    type: MIME_TYPE,
    failOnCancel: false,
  });
  return success;
};

export const sharing: Sharing = {
  async shareImage(image) {
    await openShareSheet(await writeCacheFile(image));
  },
  async saveImage(image) {
    const path = await writeCacheFile(image);
    // On iOS, "Save Image" and "Save to Files" are share sheet actions.
    if (Platform.OS === 'ios') {
      return openShareSheet(path);
    }
    await copyToDownloads(path, image.fileName, MIME_TYPE);
    return true;
  },
};
