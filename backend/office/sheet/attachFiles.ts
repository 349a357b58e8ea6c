import { resolve } from 'node:path';
import type { Fault } from '@remanso/core/model/publishing';
import type { ItemChange } from '@remanso/core/validation/publishing';
import { groupBy } from 'lodash-es';
import pMap from 'p-map';
import {
  ITEM_MEDIA_FIELDS,
  USE_OF_FIELD,
} from '../../src/publishing/catalog/mediaFields';
import type { InspectedMedia } from '../../src/publishing/media/inspect';
import { inspectFile } from '../mediaFiles';
import { withProgress } from '../progress';

/** Marks a cell that names a file on the backend, as an export's cells do. */
export const STORED = 'stored:';

interface Attached {
  /** The items, with keys in place of file names. */
  items: ItemChange[];
  files: InspectedMedia[];
  faults: Fault[];
}

/** Checks each file that the items name, once however many share it. */
export const attachFiles = async (
  named: ItemChange[],
  folder: string,
): Promise<Attached> => {
  const items = named.map(item => ({ ...item }));
  const files: InspectedMedia[] = [];
  const faults: Fault[] = [];
  const cells = items.flatMap((item, index) =>
    ITEM_MEDIA_FIELDS.flatMap(field => {
      const name = item[field];
      return name ? { item, index, field, name, use: USE_OF_FIELD[field] } : [];
    }),
  );

  const attach = async (sharers: typeof cells): Promise<void> => {
    const { name, use } = sharers[0]!;
    let key: string | undefined;
    try {
      if (name.startsWith(STORED)) {
        key = name.slice(STORED.length);
      } else {
        const file = await inspectFile(use, resolve(folder, name));
        files.push(file);
        key = file.key;
      }
    } catch (error) {
      const message = `“${name}”: ${(error as Error).message}`;
      for (const { index, field } of sharers) {
        faults.push({ section: 'items', index, field, message });
      }
    }
    for (const { item, field } of sharers) {
      item[field] = key;
    }
  };

  const groups = Object.values(groupBy(cells, ({ use, name }) => use + name));
  await withProgress('Checking files', groups.length, advance =>
    pMap(groups, group => attach(group).then(() => advance(1)), {
      concurrency: 4,
    }),
  );
  return { items, files, faults };
};
