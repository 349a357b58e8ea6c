import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Context } from '../../backend/src/context';
import { storeMedia } from '../../backend/src/publishing/media/store';
import type { MediaShelf } from './publication';

/** Lends a shelf that stores under MEDIA_DIR. Text goes through temporary files. */
export const withMediaShelf = async <T>(
  context: Context,
  work: (shelf: MediaShelf) => Promise<T>,
): Promise<T> => {
  const folder = await mkdtemp(join(tmpdir(), 'remanso-sample-'));
  const shelf: MediaShelf = {
    file: async (use, path) => (await storeMedia(context, use, path)).key,
    async text(use, content) {
      const path = join(
        folder,
        `${randomUUID()}.${use === 'image' ? 'svg' : 'vtt'}`,
      );
      await writeFile(path, content);
      return shelf.file(use, path);
    },
  };
  return work(shelf).finally(() => rm(folder, { recursive: true }));
};
