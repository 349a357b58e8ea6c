import pg from 'pg';
import { vi } from 'vitest';

const WAIT_TIMEOUT_MS = 60_000;

/** Runs `statement` in a transaction that keeps its locks until `commit`, to pause the backend at a chosen query. */
export const holdLocks = async (databaseUrl, statement) => {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`begin; ${statement}`);

  const hasBlockedQuery = async () => {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  };

  return {
    waitForBlockedQuery: () => vi.waitUntil(hasBlockedQuery, WAIT_TIMEOUT_MS),
    async commit() {
      await client.query('commit');
      await client.end();
    },
  };
};
