import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createLog } from '../../backend/src/log';
import { productRoutes } from '../../backend/src/routes';
import { getErrorCode } from '../support/auth';
import { startTestBackend } from '../support/backend';
import {
  exerciseAccount,
  publishExerciseFixtures,
} from '../support/exerciseAccount';
import { placeOf } from '../support/practice';

const logLines = [];
let backend;
let member;
let identifiers;
let tablesBeforeDeletion;
let tablesAfterDeletion;

const queryColumn = async text =>
  (await backend.context.pool.query({ text, rowMode: 'array' })).rows.flat();

/** Returns the rows of every table in every schema, as text, by table name. */
const dumpTables = async () => {
  const tableNames = await queryColumn(`
    select format('%I.%I', schemaname, tablename)::regclass::text from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const tables = {};
  for (const name of tableNames) {
    tables[name] = await queryColumn(`select r::text from ${name} r`);
  }
  return tables;
};

const findTablesContaining = (tables, value) =>
  Object.keys(tables).filter(name =>
    tables[name].some(row => row.includes(value)),
  );

beforeAll(async () => {
  const log = createLog('trace', { write: line => logLines.push(line) });
  backend = await startTestBackend({ adapters: { log } });
  await publishExerciseFixtures(backend);

  // Jobs that fail stay in the queue, so the scan sees their payloads.
  vi.spyOn(backend.context.providers.apple, 'revoke').mockRejectedValue(
    new Error('Timeout'),
  );
  const { send } = backend.context.mailer;
  vi.spyOn(backend.context.mailer, 'send').mockImplementation(mail =>
    /^\d{6} /.test(mail.subject)
      ? send(mail)
      : Promise.reject(
          Object.assign(new Error(`452 <${mail.to}>: mailbox full`), {
            responseCode: 452,
          }),
        ),
  );

  ({ member, identifiers } = await exerciseAccount(backend));
  await vi.waitUntil(
    async () =>
      (
        await queryColumn(
          'select id from graphile_worker.jobs where last_error is not null',
        )
      ).length,
    { timeout: 30_000 },
  );
  tablesBeforeDeletion = await dumpTables();
  await member.delete('/me');
  tablesAfterDeletion = await dumpTables();
});
afterAll(() => backend.close());

test('exerciseAccount writes to every table with an owner column', async () => {
  const ownedTables = await queryColumn(`
    select conrelid::regclass::text from pg_constraint where confrelid = 'users'::regclass
    union
    select table_name::text from information_schema.columns
    where table_schema = 'public' and column_name = 'user_id'`);
  expect(
    findTablesContaining(tablesBeforeDeletion, identifiers.id).sort(),
  ).toEqual([...ownedTables, 'users'].sort());
});

test('the scan covers pending jobs', () => {
  expect(findTablesContaining(tablesAfterDeletion, 'sealedToken')).toEqual([
    expect.stringMatching(/^graphile_worker\./),
  ]);
});

test.each(['id', 'authId', 'email', 'phone', 'displayName', 'subject'])(
  'no table contains the %s of a deleted account',
  field => {
    expect(
      findTablesContaining(tablesBeforeDeletion, identifiers[field]),
    ).not.toEqual([]);
    expect(
      findTablesContaining(tablesAfterDeletion, identifiers[field]),
    ).toEqual([]);
  },
);

test('no code or per-account rate-limit counter remains', () => {
  expect(tablesAfterDeletion.codes).toEqual([]);
  expect(
    tablesAfterDeletion.limits.filter(row => !row.includes('ByIp:')),
  ).toEqual([]);
});

test('the log contains no identifier of the account', () => {
  const logText = logLines.join('');
  expect(logText).toContain('job failed');
  expect(
    Object.values(identifiers).filter(value => logText.includes(value)),
  ).toEqual([]);
});

test('every account route rejects an access token issued before the deletion', async () => {
  const routes = productRoutes(backend.context).filter(
    ({ access }) => access === 'account',
  );
  const responses = await Promise.all(
    routes.map(({ method, path }) => member[method](path)),
  );
  expect(new Set(responses.map(getErrorCode))).toEqual(
    new Set(['unauthorized']),
  );
});

test('a sync with an access token issued before the deletion stores nothing', async () => {
  const response = await member.post('/practice/sync', {
    progress: [placeOf('lesson')],
  });
  expect(response.status).toBe(401);
  expect(findTablesContaining(await dumpTables(), identifiers.id)).toEqual([]);
});
