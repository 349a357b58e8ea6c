import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';

export const ACCOUNT_CRON: string[] = [];

export const accountTasks = (_context: Context): TaskList => ({});
