import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';

export const teachingTasks = (_context: Context): TaskList => ({});
