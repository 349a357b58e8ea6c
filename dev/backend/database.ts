import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const DUPLICATE_DATABASE = '42P04';
const MISSING_DATABASE = '3D000';

// As psql does. pg itself reads only $USER, which not every shell sets.
pg.defaults.user ??= userInfo().username;

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${pg.defaults.user}@localhost:5432/remanso_dev`;

const nameIn = (url: string): string =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

const sibling = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

const runOnce = async (url: string, statement: string): Promise<void> => {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

const unless =
  (code: string) =>
  (error: pg.DatabaseError): false => {
    if (error.code !== code) {
      throw error;
    }
    return false;
  };

export const ensureDatabase = async (url: string): Promise<void> => {
  const exists = await runOnce(url, 'select 1').then(
    () => true,
    unless(MISSING_DATABASE),
  );
  if (!exists) {
    await runOnce(
      sibling(url, 'postgres'),
      `create database ${nameIn(url)} encoding 'UTF8' template template0`,
    ).catch(unless(DUPLICATE_DATABASE));
  }
};

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database on the dev server, for one test or benchmark. */
export const createScratchDatabase = async (): Promise<ScratchDatabase> => {
  const url = sibling(
    DEV_DATABASE_URL,
    `remanso_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(url);
  return {
    url,
    drop: () =>
      runOnce(
        sibling(url, 'postgres'),
        `drop database ${nameIn(url)} with (force)`,
      ),
  };
};
