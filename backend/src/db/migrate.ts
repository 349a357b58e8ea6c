import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { shippedPath } from '../paths';
import { CONNECTION_OPTIONS } from './connect';

/** Uses its own connection, without a query timeout. An advisory lock serializes instances that start together. */
export const migrateDatabase = async (
  connectionString: string,
): Promise<void> => {
  const client = new pg.Client({ connectionString, ...CONNECTION_OPTIONS });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('remanso:migrate'))`);
    await migrate(drizzle(client), {
      migrationsFolder: shippedPath('migrations'),
    });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
};
