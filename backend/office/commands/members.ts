import { PLANS } from '@remanso/core/model/membership';
import {
  REQUEST_STATUSES,
  type TeacherRequest,
} from '@remanso/core/model/teaching';
import { emailAddress } from '@remanso/core/validation/signIn';
import type { Decision } from '@remanso/core/validation/teaching';
import { Option, type Command } from 'commander';
import { callEditorApi, fetchList, pathTo } from '../editorApi';
import { counted, printLines } from '../report';
import { readDecimal } from '../sheet/cells';
import { confirm, printRecords } from './shared';

const decideTeacherRequest = async (
  emailArgument: string,
  decision: Decision,
): Promise<void> => {
  const email = emailAddress().cast(emailArgument);
  const requests = await fetchList<TeacherRequest>('teacher-requests');
  const request = requests.find(candidate => candidate.email === email);
  if (!request) {
    throw new Error(`${email} has not asked for teacher status.`);
  }
  await callEditorApi(
    'patch',
    pathTo('teacher-requests', request.id),
    decision,
  );
  printLines([`The request of ${email} is ${decision.status}.`]);
};

export const addMemberCommands = (office: Command): void => {
  const requests = office
    .command('teacher-requests')
    .description('members who ask for teacher status');
  requests
    .command('list')
    .description('list them, oldest first')
    .addOption(
      new Option('--status <status>')
        .choices(REQUEST_STATUSES)
        .default('pending'),
    )
    .action(async ({ status }) =>
      printRecords(await fetchList('teacher-requests', { status })),
    );
  requests
    .command('verify <email>')
    .description('open the Teacher Hub to a member')
    .action(email => decideTeacherRequest(email, { status: 'verified' }));
  requests
    .command('decline <email>')
    .description('turn a pending request down')
    .requiredOption('--reason <text>', 'required; e-mailed to the member')
    .action((email, { reason }) =>
      decideTeacherRequest(email, { status: 'declined', reason }),
    );
  requests
    .command('revoke <email>')
    .description('take teacher status away')
    .requiredOption('--reason <text>', 'required; e-mailed to the member')
    .action((email, { reason }) =>
      decideTeacherRequest(email, { status: 'revoked', reason }),
    );

  office
    .command('grant <email>')
    .description('give an account a membership, as a gift or for store review')
    .requiredOption(
      '--days <days>',
      'required; how long it lasts, and 0 ends a grant',
      readDecimal,
    )
    .addOption(
      new Option('--plan <plan>', 'annual, unless given').choices(PLANS),
    )
    .action((email, { days, plan }) =>
      confirm(
        callEditorApi('post', 'memberships', { email, days, plan }),
        days === 0
          ? `Ended the grant of ${email}.`
          : `Granted ${email} ${counted(days, 'day')}.`,
      ),
    );
  office
    .command('rename-certificate <serial> <name>')
    .description('correct the name on a certificate')
    .action((serial, name) =>
      confirm(
        callEditorApi('patch', pathTo('certificates', serial), { name }),
        `${serial} now names ${name}.`,
      ),
    );
};
