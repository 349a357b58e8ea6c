import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Context } from '../../backend/src/context';
import { publish } from '../../backend/src/publishing/catalog/publish';
import { storeMedia } from '../../backend/src/publishing/media/store';
import type { SampleItem } from './catalog/item';
import { publicationOf, type MediaShelf } from './publication';

/** Stores the items' media and publishes them. Doing it again changes only their dates. */
export const publishCatalog = async (
  context: Context,
  items: SampleItem[],
): Promise<void> => {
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
  const publication = await publicationOf(items, context.now(), shelf).finally(
    () => rm(folder, { recursive: true }),
  );
  await publish(context, publication);
};
