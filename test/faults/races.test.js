import { afterAll, expect, test } from 'vitest';
import { startTestBackend } from '../support/backend';
import { changeItem, publishItems } from '../support/catalog';
import { placeOf } from '../support/practice';
import { holdLocks } from '../support/locks';

const backend = await startTestBackend();
afterAll(backend.close);
await publishItems(backend, [
  { id: 'flow' },
  { id: 'course', lessons: ['flow'] },
]);
const { DATABASE_URL } = backend.context.settings;

test('an uncommitted publication does not block a sync for the item that it changes', async () => {
  const member = await backend.signUp();
  const transaction = await holdLocks(
    DATABASE_URL,
    'lock table editor_changes',
  );
  const publication = changeItem(backend, 'flow', { titleEn: 'Renamed' });
  await transaction.waitForBlockedQuery();

  const response = await member.post('/practice/sync', {
    progress: [placeOf('flow')],
  });
  await transaction.commit();
  await publication;

  expect(response.status).toBe(200);
});

test.each([
  ['get', '/content/flow/stream', undefined],
  ['post', '/courses/course/enrollment', {}],
  ['post', '/playlists', { name: 'Mornings' }],
  ['post', '/practice/sync', { progress: [placeOf('flow', { percent: 100 })] }],
  ['patch', '/me', { displayName: 'Ana' }],
])(
  '%s %s returns 401 if the account is deleted meanwhile',
  async (method, path, body) => {
    const member = await backend.signUp();
    const deletion = await holdLocks(
      DATABASE_URL,
      `delete from users where id = '${member.id}'`,
    );

    const pendingResponse = member[method](path, body);
    await deletion.waitForBlockedQuery();
    await deletion.commit();

    expect((await pendingResponse).status).toBe(401);
  },
);
