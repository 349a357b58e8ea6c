import { existsSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Media } from '@remanso/core/model/publishing';
import { subDays } from 'date-fns/subDays';
import { imagePath } from '../../media/images';
import type { Target } from './source';

const FOLDERS = ['recordings', 'images', 'captions'];

export const isOnDisk = (
  mediaDir: string,
  { key, kind }: Pick<Media, 'key' | 'kind'>,
): boolean =>
  existsSync(join(mediaDir, kind === 'image' ? imagePath(key, 'hero') : key));

/** Unfinished work lies on the media volume, so that finishing is a rename. */
export const draftFolder = (mediaDir: string, id: string): string =>
  join(mediaDir, 'drafts', id);

export const writeThroughDraft = async (
  mediaDir: string,
  key: string,
  write: (target: Target) => Promise<void>,
): Promise<void> => {
  const draft = draftFolder(mediaDir, randomUUID());
  for (const folder of [draft, ...FOLDERS.map(name => join(mediaDir, name))]) {
    await mkdir(folder, { recursive: true });
  }
  try {
    await write({ key, mediaDir, draft });
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
};

/** Removes what an interrupted upload left more than a day ago. */
export const clearAbandonedDrafts = async (
  mediaDir: string,
  now: Date,
): Promise<void> => {
  for (const id of await readdir(draftFolder(mediaDir, '.'))) {
    const folder = draftFolder(mediaDir, id);
    // Another request may have finished with it since it was listed.
    const draft = await stat(folder).catch(() => null);
    if (draft && draft.mtime < subDays(now, 1)) {
      await rm(folder, { recursive: true, force: true });
    }
  }
};
