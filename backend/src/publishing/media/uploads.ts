import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Media, MediaUse } from '@remanso/core/model/publishing';
import type { Request } from 'express';
import type { Context } from '../../context';
import { Refusal } from '../../http/Refusal';
import { clearAbandonedDrafts, draftFolder } from './volume';
import { storeMedia } from './store';

const MAX_FILE_GB = 50;
const SENDER_FAULTS = [
  'ECONNRESET',
  'EEXIST',
  'EISDIR',
  'ENAMETOOLONG',
  'ENOTDIR',
];

/** Streams one file of an upload to disk. */
export const receiveFile = async (
  { settings }: Context,
  uploadId: string,
  path: string[],
  req: Request,
): Promise<void> => {
  if (!(Number(req.get('content-length')) <= MAX_FILE_GB * 1e9)) {
    throw new Refusal(
      'too_large',
      `A file needs a Content-Length of at most ${MAX_FILE_GB} GB.`,
    );
  }
  const file = join(draftFolder(settings.MEDIA_DIR, uploadId), ...path);
  await mkdir(dirname(file), { recursive: true })
    .then(() => pipeline(req, createWriteStream(file)))
    .catch(error => {
      throw SENDER_FAULTS.includes(error.code)
        ? new Refusal(
            'invalid_input',
            'The file did not arrive whole, or cannot have that name.',
          )
        : error;
    });
};

/** Stores an upload: its one file, or all of them as an HLS folder. */
export const finishUpload = async (
  context: Context,
  uploadId: string,
  use: MediaUse,
): Promise<Media> => {
  const { MEDIA_DIR } = context.settings;
  const folder = draftFolder(MEDIA_DIR, uploadId);
  const [first, second] = existsSync(folder) ? await readdir(folder) : [];
  if (!first) {
    throw new Refusal('not_found', 'No file was sent to this upload.');
  }
  try {
    return await storeMedia(
      context,
      use,
      second ? folder : join(folder, first),
    );
  } finally {
    await rm(folder, { recursive: true, force: true });
    await clearAbandonedDrafts(MEDIA_DIR, context.now());
  }
};
