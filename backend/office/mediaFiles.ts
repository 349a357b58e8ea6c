import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { List } from '@remanso/core/model/catalog';
import type { Media, MediaUse } from '@remanso/core/model/publishing';
import { chunk, differenceBy, map, sumBy, uniqBy } from 'lodash-es';
import pMap from 'p-map';
import {
  inspectMedia,
  type InspectedMedia,
} from '../src/publishing/media/inspect';
import { callEditorApi, pathTo } from './editorApi';
import { withProgress } from './progress';

export const inspectFile = async (
  use: MediaUse,
  path: string,
): Promise<InspectedMedia> => {
  if (!existsSync(path)) {
    throw new Error(`there is no file at ${path}`);
  }
  return inspectMedia(use, path);
};

export const notYetStored = async (
  files: InspectedMedia[],
): Promise<InspectedMedia[]> => {
  const missing = [];
  for (const some of chunk(uniqBy(files, 'key'), 1000)) {
    const { items } = await callEditorApi<List<Media>>('post', 'media/lookup', {
      keys: map(some, 'key'),
    });
    missing.push(...differenceBy(some, items, 'key'));
  }
  return missing;
};

const uploadOne = async (
  { use, folder, files }: InspectedMedia,
  advance: (bytes: number) => void,
): Promise<void> => {
  const id = randomUUID();
  for (const file of files) {
    const path = join(folder, file);
    const { size } = await stat(path);
    await callEditorApi(
      'put',
      pathTo('uploads', id, ...file.split('/')),
      createReadStream(path),
      {
        headers: {
          'Content-Type': 'application/octet-stream',
          'Content-Length': size,
        },
        onUploadProgress: ({ bytes }) => advance(bytes),
      },
    );
  }
  await callEditorApi('post', pathTo('uploads', id), { use });
};

export const upload = async (files: InspectedMedia[]): Promise<void> => {
  await withProgress('Uploading', sumBy(files, 'bytes'), advance =>
    pMap(files, file => uploadOne(file, advance), { concurrency: 4 }),
  );
};
