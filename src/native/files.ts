import debounce from 'lodash/debounce';
import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import type { FileSaver } from '../types/files';

const SCOPED_STORAGE_API = 29;

export const copyToDownloads = async (
  path: string,
  name: string,
  mimeType: string,
): Promise<void> => {
  if (Number(Platform.Version) < SCOPED_STORAGE_API) {
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
    );
  }
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name, parentFolder: '', mimeType },
    'Download',
    path,
  ).finally(() => BlobUtil.fs.unlink(path));
};

/**
 * Cancels `task` after `timeoutMs` without progress. On Android, the library's
 * `timeout` option covers only the connection of a download.
 */
const cancelOnTimeout = (
  task: StatefulPromise<FetchBlobResponse>,
  timeoutMs: number,
): Promise<FetchBlobResponse> => {
  const restartTimer = debounce(() => task.cancel(), timeoutMs);
  restartTimer();
  task.progress(() => restartTimer());
  return task.finally(restartTimer.cancel);
};

export const files: FileSaver = {
  async save({ url, authorization, timeout, name, mimeType }) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
    const task = BlobUtil.config({ path }).fetch('GET', url, {
      Authorization: authorization,
    });
    const reply = await (timeout ? cancelOnTimeout(task, timeout) : task);
    const { status } = reply.info();
    // The library writes a refusal's body to the file too.
    if (status !== 200) {
      return { status, data: await reply.text() };
    }
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.presentOptionsMenu(path);
    } else {
      await copyToDownloads(path, name, mimeType);
    }
    return { status };
  },
};
