import { afterAll, expect, test } from 'vitest';
import { enqueue } from '../../backend/src/jobs/enqueue';
import { startTestBackend } from '../support/backend';

const TASK = 'sweep_expired_sign_ins';
const POLL_OPTIONS = { timeout: 30_000 };

// Completing a job deletes its row. The sequence counts attempts, including rolled-back ones.
const DISCONNECT_ON_FIRST_COMPLETION = `
  create sequence completion_attempts;
  create function disconnect_once() returns trigger language plpgsql as $$
  begin
    if nextval('completion_attempts') = 1 then
      perform pg_terminate_backend(pg_backend_pid());
    end if;
    return old;
  end $$;
  create trigger disconnect_once before delete on graphile_worker._private_jobs
    for each row execute function disconnect_once()`;

const backend = await startTestBackend();
const { db, pool } = backend.context;
afterAll(() => backend.close());

const countRows = async query => (await pool.query(query)).rowCount;

test('jobs keep running after the connection drops during a job’s completion', async () => {
  await pool.query(DISCONNECT_ON_FIRST_COMPLETION);
  await enqueue(db, TASK, {});
  await expect
    .poll(
      () => countRows('select from completion_attempts where is_called'),
      POLL_OPTIONS,
    )
    .toBe(1);

  // The delay keeps the exiting runner from taking the job.
  await enqueue(
    db,
    TASK,
    {},
    { key: 'next', runAt: new Date(Date.now() + 1000) },
  );

  await expect
    .poll(
      () => countRows(`select from graphile_worker.jobs where key = 'next'`),
      POLL_OPTIONS,
    )
    .toBe(0);
});
