import type { LoggedChange } from '@remanso/core/model/publishing';
import type { Command } from 'commander';
import { compact } from 'lodash-es';
import { fetchList } from '../editorApi';
import { printLines } from '../report';
import { headingOf } from '../sheet/columns';

export const addLogCommand = (office: Command): void => {
  office
    .command('log')
    .description('show the latest changes, newest first')
    .option('--before <number>', 'go on from this entry')
    .action(async ({ before }) => {
      const changes = await fetchList<LoggedChange>('changes', { before });
      printLines(
        changes.map(({ id, at, action, subject, member, fields }) =>
          compact([
            id,
            at,
            action,
            subject,
            member,
            fields.map(headingOf).join(),
          ]).join('  '),
        ),
      );
    });
};
