import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or a transaction: a query runs on either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const databaseOn = (client: pg.Pool | pg.PoolClient): Database =>
  drizzle(client, { casing: 'snake_case' });

/**
 * Drizzle never returns a connection to the pool when `begin` fails on it,
 * so a few outages would empty the pool for good.
 */
const transactionsOn = (pool: pg.Pool): Database['transaction'] => {
  const databases = new WeakMap<pg.PoolClient, Database>();
  pool.on('connect', client => databases.set(client, databaseOn(client)));
  return async (work, config) => {
    const client = await pool.connect();
    return databases
      .get(client)!
      .transaction(work, config)
      .finally(() => client.release());
  };
};

export const connect = (
  connectionString: string,
  log: Logger,
): { db: Database; pool: pg.Pool } => {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // Unheard, a dropped connection's error would end the process.
  const handleDrop = (err: Error): void =>
    log.warn({ err }, 'database connection lost');
  pool.on('error', handleDrop);
  pool.on('connect', client => client.on('error', handleDrop));
  const db = databaseOn(pool);
  db.transaction = transactionsOn(pool);
  return { pool, db };
};
