import { Logger, run, type Runner } from 'graphile-worker';
import { ACCOUNT_CRON, accountTasks } from '../account/tasks';
import type { Context } from '../context';
import { MEMBERSHIP_CRON, createMembershipTasks } from '../membership/tasks';
import { teachingTasks } from '../teaching/tasks';

export const startWorker = (context: Context): Promise<Runner> =>
  run({
    pgPool: context.pool,
    concurrency: 2,
    noHandleSignals: true,
    taskList: {
      ...accountTasks(context),
      ...createMembershipTasks(context),
      ...teachingTasks(context),
    },
    crontab: [...ACCOUNT_CRON, ...MEMBERSHIP_CRON].join('\n'),
    // The worker's own messages quote the error, and so may quote personal data.
    logger: new Logger(({ taskIdentifier }) => (level, _message, meta) => {
      if (level === 'error') {
        context.log.error(
          { err: meta?.error, task: taskIdentifier },
          'job failed',
        );
      }
    }),
  });
