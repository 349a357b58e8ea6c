import { Logger, run, type Runner, type Task } from 'graphile-worker';
import { mapValues } from 'lodash-es';
import { ACCOUNT_CRON, accountTasks } from '../account/tasks';
import type { Context } from '../context';
import { MEMBERSHIP_CRON, createMembershipTasks } from '../membership/tasks';
import { teachingTasks } from '../teaching/tasks';

/** The queue stores a failed job's error message, and SMTP and query errors quote personal data. */
const redactErrors =
  (task: Task): Task =>
  async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (cause) {
      throw new Error('Task failed; see "job failed" in the log', { cause });
    }
  };

export const startRunner = (context: Context): Promise<Runner> =>
  run({
    pgPool: context.pool,
    concurrency: 2,
    noHandleSignals: true,
    // Without batching, a job's final write is never awaited: `stop` does not
    // wait for it, and its failure is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: mapValues(
      {
        ...accountTasks(context),
        ...createMembershipTasks(context),
        ...teachingTasks(context),
      },
      task => task && redactErrors(task),
    ),
    crontab: [...ACCOUNT_CRON, ...MEMBERSHIP_CRON].join('\n'),
    // The worker's own messages quote the error, and so may quote personal data.
    logger: new Logger(({ taskIdentifier }) => (level, _message, meta) => {
      if (level === 'error') {
        const error = (meta?.error ?? meta?.fatalError) as Error | undefined;
        context.log.error(
          { err: error?.cause ?? error, task: taskIdentifier },
          'job failed',
        );
      }
    }),
  });
