import { sql } from 'drizzle-orm';
import type { Database } from '../db/connect';

interface Schedule {
  runAt?: Date;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** Due jobs run in ascending order of priority. Defaults to 0. */
  priority?: number;
}

/** Given a transaction, the job exists only if that transaction commits. */
export const enqueue = async (
  db: Database,
  task: string,
  payload: object,
  { runAt, key, priority = 0 }: Schedule = {},
): Promise<void> => {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${task}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt ?? null}, job_key => ${key ?? null},
      priority => ${priority}
    )`);
};
