import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Target } from './source';

const FOLDERS = ['recordings', 'images', 'captions'];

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
