import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';

export const MEMBERSHIP_CRON: string[] = [];

export const membershipTasks = (_context: Context): TaskList => ({});
