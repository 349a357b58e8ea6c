import { rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readUtf8 } from '../utf8';
import { singleFile, unusable, type MediaHandler } from './source';
import { toWebVtt } from './webVtt';

const MAX_BYTES = 2_000_000;

const readAsWebVtt = async (path: string): Promise<string> => {
  const file = await stat(path);
  if (!file.isFile() || file.size > MAX_BYTES) {
    throw unusable('captions must be an SRT or WebVTT file of at most 2 MB');
  }
  const text = await readUtf8(path);
  if (text === null) {
    throw unusable('the captions are not UTF-8: save them again as UTF-8');
  }
  return toWebVtt(text);
};

export const captionsHandler: MediaHandler = {
  async read(path) {
    await readAsWebVtt(path);
    return singleFile(path, 'captions');
  },

  keyOf: hash => `captions/${hash}.vtt`,

  async write({ folder, files }, { key, draft, mediaDir }) {
    const file = join(draft, 'captions');
    await writeFile(file, await readAsWebVtt(join(folder, files[0])));
    await rename(file, join(mediaDir, key));
  },
};
