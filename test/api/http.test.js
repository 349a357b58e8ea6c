import { afterAll, expect, test } from 'vitest';
import { startTestBackend } from '../support/backend';

const backend = await startTestBackend();
afterAll(backend.close);

const sendRaw = (member, body) =>
  fetch(`${backend.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${member.accessToken}`,
      'content-type': 'application/json',
    },
    body,
  });

test('health answers once the backend can serve', async () => {
  expect((await backend.nobody.get('/health')).status).toBe(200);
});

test('an unknown path gets a coded 404', async () => {
  const { status, body } = await backend.nobody.get('/nowhere');
  expect([status, body.error.code]).toEqual([404, 'not_found']);
});

test('an access token works for 15 minutes', async () => {
  const member = await backend.signUp();
  expect((await member.get('/me')).body.entitlement.status).toBe('active');
  backend.travelTo(Date.now() + 16 * 60_000);
  expect((await member.get('/me')).status).toBe(401);
  backend.travelTo();
});

test.each([
  ['broken JSON', '{"displayName":', 400],
  ['a NUL', '{"displayName":"a\\u0000b"}', 400],
  ['half a surrogate pair', '{"displayName":"a\\ud800"}', 400],
  ['an object for text', '{"displayName":{"toString":1}}', 400],
  [
    'an oversize body',
    JSON.stringify({ displayName: 'a'.repeat(200_000) }),
    413,
  ],
])('%s is refused with a code', async (_name, body, status) => {
  const reply = await sendRaw(await backend.signUp(), body);
  expect(reply.status).toBe(status);
  expect((await reply.json()).error.code).toMatch(/invalid_input|too_large/);
});

test('a field that the schema does not name is dropped', async () => {
  const member = await backend.signUp();
  const { body } = await member.patch('/me', {
    teacherStatus: 'verified',
    displayName: 'Ana 🌿',
  });
  expect(body.user).toMatchObject({
    teacherStatus: 'none',
    displayName: 'Ana 🌿',
  });
});
