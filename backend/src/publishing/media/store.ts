import type { Media, MediaUse } from '@remanso/core/model/publishing';
import { pick } from 'lodash-es';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/connect';
import { storedMedia } from '../tables';
import { isOnDisk, writeThroughDraft } from './volume';
import { HANDLERS, inspectMedia } from './inspect';

export const findMedia = (db: Database, keys: string[]): Promise<Media[]> =>
  db.select().from(storedMedia).where(isAnyOf(storedMedia.key, keys));

/** Puts a file or HLS folder under MEDIA_DIR, unless the same content is there. */
export const storeMedia = async (
  { db, settings }: Context,
  use: MediaUse,
  path: string,
): Promise<Media> => {
  const inspected = await inspectMedia(use, path);
  const media = pick(inspected, 'key', 'kind', 'durationSec');
  if (!isOnDisk(settings.MEDIA_DIR, media)) {
    await writeThroughDraft(settings.MEDIA_DIR, media.key, target =>
      HANDLERS[use].write(inspected, target),
    );
  }
  await db.insert(storedMedia).values(media).onConflictDoNothing();
  return media;
};
