import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool or a transaction: a query runs on either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

interface PoolOptions {
  maxConnections: number;
  /** Applies to each statement, and to idle time inside a transaction. */
  timeoutMs: number;
}

/** Fails a request before the app's 15 s timeout does. */
const REQUEST_POOL: PoolOptions = { maxConnections: 10, timeoutMs: 10_000 };

/** A large publication holds one transaction for minutes. */
export const PUBLISHING_POOL: PoolOptions = {
  maxConnections: 3,
  timeoutMs: 600_000,
};

/** Lets PostgreSQL's own timeout fire first on a working connection. */
const CLIENT_TIMEOUT_MARGIN_MS = 2000;

export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

const createDatabase = (client: pg.Pool | pg.PoolClient): Database =>
  drizzle(client, { casing: 'snake_case' });

/** Replaces Drizzle's pooled transactions, which leak the connection when `begin` fails. */
const createTransactionRunner = (pool: pg.Pool): Database['transaction'] => {
  const databases = new WeakMap<pg.PoolClient, Database>();
  pool.on('connect', client => databases.set(client, createDatabase(client)));

  return async (runQueries, config) => {
    const client = await pool.connect();
    return databases
      .get(client)!
      .transaction(runQueries, config)
      .finally(() => client.release());
  };
};

export const connect = (
  connectionString: string,
  log: Logger,
  { maxConnections, timeoutMs }: PoolOptions = REQUEST_POOL,
): { db: Database; pool: pg.Pool } => {
  // An `error` event without a listener would crash the process.
  const logConnectionError = (err: Error): void =>
    log.warn({ err }, 'database connection lost');
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString,
    max: maxConnections,
    query_timeout: timeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    // Only in pipeline mode does `query_timeout` destroy the connection. Otherwise
    // it returns to the pool with its query pending and its transaction open.
    pipeline: true,
    async onConnect(client) {
      client.on('error', logConnectionError);
      // Not startup parameters, which connection poolers may reject.
      await client.query(`
        set statement_timeout = ${timeoutMs};
        set idle_in_transaction_session_timeout = ${timeoutMs}`);
    },
  });
  pool.on('error', logConnectionError);
  const db = createDatabase(pool);
  db.transaction = createTransactionRunner(pool);
  return { pool, db };
};
