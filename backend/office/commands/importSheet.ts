import { dirname } from 'node:path';
import type { Difference, Fault } from '@remanso/core/model/publishing';
import { pick } from 'lodash-es';
import { Refusal } from '../../src/http/Refusal';
import { mergeFaults } from '../../src/publishing/catalog/faults';
import { sendPublication } from '../editorApi';
import { notYetStored, upload } from '../mediaFiles';
import {
  describeDifference,
  describeFaults,
  describeRows,
  printLines,
  summarise,
} from '../report';
import { attachFiles } from '../sheet/attachFiles';
import { readSheet } from '../sheet/readSheet';

export const importSheet = async (
  path: string,
  options: { dryRun?: boolean },
): Promise<void> => {
  const sheet = await readSheet(path);
  if (sheet.ignoredHeadings.length) {
    console.warn(`Ignored columns: ${sheet.ignoredHeadings.join(', ')}`);
  }
  const { items, files, faults } = await attachFiles(
    sheet.items,
    dirname(path),
  );
  const uploads = await notYetStored(files);
  const media = uploads.map(file => pick(file, 'key', 'kind', 'durationSec'));
  const unread = [...sheet.faults, ...faults];
  const failure = (refused: Fault[]): Error =>
    new Error(describeFaults(sheet, mergeFaults(unread, refused)));

  const send = async (dryRun: boolean): Promise<Difference[]> => {
    const differences = await sendPublication({ items, dryRun, media }).catch(
      error => {
        throw error instanceof Refusal && error.details?.faults
          ? failure(error.details.faults as Fault[])
          : error;
      },
    );
    if (unread.length) {
      throw failure([]);
    }
    return differences;
  };

  if (options.dryRun) {
    printLines(describeRows(sheet));
    const differences = await send(true);
    printLines([
      ...differences.map(describeDifference),
      `Dry run: ${summarise(sheet, differences, uploads)}. Nothing was published.`,
    ]);
    return;
  }
  // The backend adds its faults to ours, and is heard before a long upload.
  if (unread.length || uploads.length) {
    await send(true);
  }
  await upload(uploads);
  printLines([`Published: ${summarise(sheet, await send(false), uploads)}.`]);
};
