import { addSeconds } from 'date-fns/addSeconds';
import {
  afterAll,
  afterEach,
  describe,
  expect,
  inject,
  test,
  vi,
} from 'vitest';
import { createDeployment } from '../../bench/support/deployment';
import { clientOf } from '../support/client';
import { startDatabaseProxy } from '../support/databaseProxy';
import { videoOf } from '../support/media';

const deployment = await createDeployment(inject('buildDirectory'));
const databaseProxy = await startDatabaseProxy(
  deployment.settings.DATABASE_URL,
);
// Both start on an empty database at once, so they contend for the migration lock.
const [editorInstance, memberInstance] = await Promise.all([
  deployment.startInstance(),
  deployment.startInstance({ DATABASE_URL: databaseProxy.url }),
]);
afterAll(async () => {
  await deployment.close();
  await databaseProxy.close();
});

const editor = clientOf(editorInstance.url, deployment.settings.EDITOR_KEY);
const { accessToken } = await deployment.signIn(
  editorInstance,
  'marisol@remanso.test',
);
const member = clientOf(memberInstance.url, accessToken);

/** Publishes an article whose title is its `id`. */
const publishArticle = async (id, fields) => {
  const { status } = await editor.post('/editor/catalog', {
    items: [{ id, type: 'article', titleEn: id, bodyEn: 'Rest.', ...fields }],
  });
  expect(status).toBe(200);
};
const countResults = async query =>
  (await member.get(`/content?q=${query}`)).body.total;
const waitForResultCount = (query, expectedCount) =>
  expect.poll(() => countResults(query)).toBe(expectedCount);

test('a class imported through one instance is found and streamed through the other', async () => {
  await deployment.writeInput('flow.mp4', videoOf(600));
  const sheetPath = await deployment.writeInput(
    'library.csv',
    'id,type,title_en,media_en,is_free\nflow,practice,Kingfisher,flow.mp4,yes',
  );
  await editorInstance.runOffice('import', sheetPath);

  await waitForResultCount('kingfisher', 1);
  const { body: stream } = await member.get('/content/flow/stream');
  expect(stream.url).toContain(memberInstance.url);
  expect((await fetch(stream.url)).status).toBe(200);
});

test('a withdrawal reaches the other instance', async () => {
  await publishArticle('ephemeral');
  await waitForResultCount('ephemeral', 1);
  await editorInstance.runOffice('withdraw', 'ephemeral');
  await waitForResultCount('ephemeral', 0);
});

test('a scheduled item appears on the other instance, not before its time', async () => {
  const publishedAt = addSeconds(new Date(), 5);
  await publishArticle('solstice', { publishedAt });
  await waitForResultCount('solstice', 1);
  expect(Date.now()).toBeGreaterThanOrEqual(publishedAt.getTime());
});

describe('an instance whose database connections drop', () => {
  afterEach(async () => {
    databaseProxy.goOnline();
    await vi.waitUntil(
      async () => (await member.get('/health')).status === 200,
      30_000,
    );
  });

  test('keeps serving search from memory', async () => {
    await publishArticle('evergreen');
    await waitForResultCount('evergreen', 1);
    databaseProxy.goOffline();
    expect(await countResults('evergreen')).toBe(1);
  });

  test.each(['/health', '/me'])('returns 503 for %s', async path => {
    databaseProxy.goOffline();
    expect((await member.get(path)).status).toBe(503);
  });

  test('logs the failure without the query’s parameters', async () => {
    databaseProxy.goOffline();
    await clientOf(memberInstance.url, deployment.settings.EDITOR_KEY).post(
      '/editor/memberships',
      { email: 'outage@remanso.test', days: 1 },
    );
    await expect
      .poll(memberInstance.readLog)
      .toContain('"route":"/editor/memberships","status":503');
    expect(memberInstance.readLog()).not.toContain('outage@');
  });

  test('finds what was published during the outage once it reconnects', async () => {
    databaseProxy.goOffline();
    await publishArticle('monsoon');
    expect(await countResults('monsoon')).toBe(0);
    databaseProxy.goOnline();
    await waitForResultCount('monsoon', 1);
  });
});
