import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import type { Media, MediaUse } from '@remanso/core/model/publishing';
import { captionsHandler } from './captions';
import { imageHandler } from './images';
import { recordingHandler } from './recordings';
import type { MediaHandler, Source } from './source';

export const HANDLERS: Record<MediaUse, MediaHandler> = {
  recording: recordingHandler,
  image: imageHandler,
  captions: captionsHandler,
};

export interface InspectedMedia extends Media, Source {
  use: MediaUse;
  bytes: number;
}

/** Checks a file or HLS folder, and works out the key that it is stored under. */
export const inspectMedia = async (
  use: MediaUse,
  path: string,
): Promise<InspectedMedia> => {
  const source = await HANDLERS[use].read(path);
  const hash = createHash('sha256');
  let bytes = 0;
  for (const file of source.files) {
    for await (const chunk of createReadStream(join(source.folder, file))) {
      hash.update(chunk);
      bytes += chunk.length;
    }
  }
  const key = HANDLERS[use].keyOf(hash.digest('hex').slice(0, 32), source);
  return { ...source, use, key, bytes };
};
