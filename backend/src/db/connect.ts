import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or a transaction: a query runs on either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const connect = (
  connectionString: string,
  log: Logger,
): { db: Database; pool: pg.Pool } => {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // Unheard, a dropped connection's error would end the process.
  const handleDrop = (err: Error): void =>
    log.warn({ err }, 'database connection lost');
  pool.on('error', handleDrop);
  pool.on('connect', client => client.on('error', handleDrop));
  return { pool, db: drizzle(pool, { casing: 'snake_case' }) };
};
