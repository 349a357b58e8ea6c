import type { Command } from 'commander';
import { callEditorApi, fetchList, pathTo } from '../editorApi';
import { readList } from '../sheet/cells';
import { confirm, dateArgument, printRecords } from './shared';

export const addNoticeCommands = (office: Command): void => {
  const notices = office
    .command('notices')
    .description('the fortnightly notices in Updates');
  notices
    .command('list')
    .description('list them, scheduled ones too')
    .action(async () => printRecords(await fetchList('notices')));
  notices
    .command('save <id>')
    .description('add a notice, or change the given fields')
    .option('--title-en <text>')
    .option('--title-es <text>')
    .option('--body-en <text>')
    .option('--body-es <text>')
    .option('--content-ids <ids>', 'the items that it links to', readList)
    .option('--teacher-ids <ids>', 'the teachers whom it introduces', readList)
    .option('--published-at <date>', 'when it shows, if not now', dateArgument)
    .action((id, fields) =>
      confirm(
        callEditorApi('put', pathTo('notices', id), fields),
        `Saved ${id}.`,
      ),
    );
  notices
    .command('withdraw <id>')
    .description('remove a notice')
    .action(id =>
      confirm(
        callEditorApi('delete', pathTo('notices', id)),
        `Withdrew ${id}.`,
      ),
    );
};
