import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { shippedPath } from '../paths';

/** Instances that start together take turns, under an advisory lock. */
export const migrateDatabase = async (pool: pg.Pool): Promise<void> => {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('remanso:migrate'))`);
    await migrate(drizzle(client), {
      migrationsFolder: shippedPath('migrations'),
    });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
};
