import { addDays, addMinutes } from 'date-fns';
import times from 'lodash/times';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { getErrorCode, signInWithEmail } from '../support/auth';
import { startTestBackend } from '../support/backend';
import { clientOf } from '../support/client';

let backend;
let member;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());
beforeEach(async () => {
  backend.travelTo();
  member = await backend.signUp();
});

const postRefresh = ({ refreshToken }) =>
  backend.nobody.post('/auth/refresh', { refreshToken });
const rotateTokens = async tokens => (await postRefresh(tokens)).body;
const getAccountStatus = async ({ accessToken }) =>
  (await clientOf(backend.url, accessToken).get('/me')).status;

test.each([
  [14, 200],
  [15, 401],
])(
  'an access token aged %i minutes gets status %i',
  async (minutes, expectedStatus) => {
    backend.travelTo(addMinutes(Date.now(), minutes));
    expect(await getAccountStatus(member)).toBe(expectedStatus);
  },
);

test('a refresh rotates the refresh token', async () => {
  const tokens = await rotateTokens(member);
  expect(tokens.refreshToken).not.toBe(member.refreshToken);
  expect(await getAccountStatus(tokens)).toBe(200);
});

test('a refresh whose response was lost can be retried days later', async () => {
  const lostTokens = await rotateTokens(member);
  backend.travelTo(addDays(Date.now(), 3));
  const retriedTokens = await rotateTokens(member);
  expect(retriedTokens.refreshToken).toBe(lostTokens.refreshToken);
  expect(await getAccountStatus(await rotateTokens(retriedTokens))).toBe(200);
});

test('concurrent refreshes with one token all succeed', async () => {
  const responses = await Promise.all(times(5, () => postRefresh(member)));
  expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
});

test('reuse of a token older than the parent revokes the session', async () => {
  const currentTokens = await rotateTokens(await rotateTokens(member));
  expect(getErrorCode(await postRefresh(member))).toBe('unauthorized');
  expect(getErrorCode(await postRefresh(currentTokens))).toBe('unauthorized');
  expect(await getAccountStatus(currentTokens)).toBe(401);
});

test('a session expires a year after sign-in despite refreshes', async () => {
  backend.travelTo(addDays(Date.now(), 360));
  const tokens = await rotateTokens(member);
  backend.travelTo(addDays(Date.now(), 367));
  expect(getErrorCode(await postRefresh(tokens))).toBe('unauthorized');
});

test('sign-out revokes only its own session', async () => {
  const otherSession = await signInWithEmail(backend, member.email);
  await backend.nobody.post('/auth/sign-out', {
    refreshToken: member.refreshToken,
  });
  expect(await getAccountStatus(member)).toBe(401);
  expect(getErrorCode(await postRefresh(member))).toBe('unauthorized');
  expect(await getAccountStatus(otherSession)).toBe(200);
});

test('access and refresh tokens are not interchangeable', async () => {
  const swappedTokens = {
    accessToken: member.refreshToken,
    refreshToken: member.accessToken,
  };
  expect(await getAccountStatus(swappedTokens)).toBe(401);
  expect((await postRefresh(swappedTokens)).status).toBe(401);
});

test('the secret of a refresh token is not stored in plain text', async () => {
  const [, payload] = member.refreshToken.split('.');
  const { seed } = JSON.parse(Buffer.from(payload, 'base64url'));
  const { rows } = await backend.context.pool.query(
    'select * from sign_ins where user_id = $1',
    [member.id],
  );
  expect(seed).toHaveLength(43);
  expect(JSON.stringify(rows[0])).not.toContain(seed);
});
