import { TERM_KINDS } from '@remanso/core/model/vocabulary';
import type { TermRecord } from '@remanso/core/validation/publishing';
import { Option, type Command } from 'commander';
import { callEditorApi, fetchList, pathTo } from '../editorApi';
import { readList, readYesNo } from '../sheet/cells';
import { confirm, printRecords, publishAndReport } from './shared';

export const addTermCommands = (office: Command): void => {
  const kindOption = new Option('--kind <kind>').choices(TERM_KINDS);
  const terms = office
    .command('terms')
    .description('the vocabulary: styles, poses, props and topics');
  terms
    .command('list')
    .description('list them with all their names')
    .addOption(kindOption)
    .action(async ({ kind }) => {
      const all = await fetchList<TermRecord>('terms');
      printRecords(all.filter(term => !kind || term.kind === kind));
    });
  terms
    .command('save <id>')
    .description('add a term, or change the given fields')
    .addOption(kindOption)
    .option('--name-en <name>')
    .option('--name-es <name>')
    .option('--sanskrit <name>')
    .option('--aliases <names>', 'other names that find it', readList)
    .option(
      '--families <names>',
      'a pose’s families, such as inversions',
      readList,
    )
    .option(
      '--exclusive <yes|no>',
      'a style offered only on Remanso',
      readYesNo,
    )
    .action((id, fields) => publishAndReport({ terms: [{ id, ...fields }] }));
  terms
    .command('withdraw <id>')
    .description('remove a term of your own that no item names')
    .action(id =>
      confirm(callEditorApi('delete', pathTo('terms', id)), `Withdrew ${id}.`),
    );
};
