import type { Runner } from 'graphile-worker';
import type { Context } from '../context';
import { startRunner } from './runner';

const RESTART_DELAY_MS = 2000;

interface Worker {
  stop(): Promise<void>;
}

/** Keeps a job runner alive. A runner exits when it cannot record a job's result. */
export const startWorker = async (context: Context): Promise<Worker> => {
  let runner: Runner | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let pendingRestart: Promise<void> | undefined;
  let isStopping = false;

  const launchRunner = async (): Promise<void> => {
    runner = await startRunner(context);
    runner.events.once('stop', scheduleRestart);
  };

  const scheduleRestart = (): void => {
    runner = undefined;
    if (isStopping) {
      return;
    }
    restartTimer = setTimeout(() => {
      pendingRestart = launchRunner().catch(err => {
        context.log.warn({ err }, 'job runner restart failed');
        scheduleRestart();
      });
    }, RESTART_DELAY_MS);
  };

  await launchRunner();

  return {
    async stop() {
      isStopping = true;
      clearTimeout(restartTimer);
      await pendingRestart;
      await runner?.stop();
    },
  };
};
