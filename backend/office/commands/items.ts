import type { ItemChange } from '@remanso/core/validation/publishing';
import type { Command } from 'commander';
import { callEditorApi, pathTo } from '../editorApi';
import { exportSheet } from './exportSheet';
import { importSheet } from './importSheet';
import { dateArgument, publishAndReport } from './shared';

const updateItems = async (
  ids: string[],
  change: Partial<ItemChange>,
): Promise<void> => {
  // A publication treats an unknown id as a new item, so a mistyped id is rejected here.
  for (const id of ids) {
    await callEditorApi('get', pathTo('items', id));
  }
  await publishAndReport({ items: ids.map(id => ({ id, ...change })) });
};

export const addItemCommands = (office: Command): void => {
  office
    .command('import <file>')
    .description('check a CSV or xlsx sheet, then publish all of it or nothing')
    .option('--dry-run', 'print the rows as read and what would change')
    .action(importSheet);
  office
    .command('export <file>')
    .description('write every item to a CSV sheet that imports unchanged')
    .option('--force', 'replace the file if it exists')
    .action(exportSheet);
  office
    .command('schedule <ids...>')
    .description('set when items are published')
    .requiredOption('--at <date>', 'such as "2027-03-25 09:30"', dateArgument)
    .action((ids, { at }) => updateItems(ids, { publishedAt: at }));
  office
    .command('withdraw <ids...>')
    .description('take items out of the library')
    .action(ids => updateItems(ids, { withdrawn: true }));
  office
    .command('restore <ids...>')
    .description('bring withdrawn items back')
    .action(ids => updateItems(ids, { withdrawn: false }));
};
