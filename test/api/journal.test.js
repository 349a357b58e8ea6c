import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestBackend } from '../support/backend';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

test.each(['trial', 'active', 'grace'])(
  'serves a 30-page PDF on an annual plan with status %s',
  async status => {
    const account = await backend.signUp({ status, plan: 'annual' });
    const { headers, body } = await account.get('/journal');
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(body.match(/\/Type \/Page\b/g)).toHaveLength(30);
  },
);

test.each([
  ['none', null],
  ['active', 'monthly'],
  ['expired', 'annual'],
])('returns 403 for status %s and plan %s', async (status, plan) => {
  const account = await backend.signUp({ status, plan });
  expect(await account.get('/journal')).toMatchObject({
    status: 403,
    body: { error: { code: 'annual_only' } },
  });
});

test('defaults to the account’s language', async () => {
  const account = await backend.signUp({ plan: 'annual', language: 'es' });
  const { headers, body } = await account.get('/journal');
  expect(headers.get('content-disposition')).toContain('remanso-diario.pdf');
  expect(body).toContain('/Lang (es)');
});

test('the language parameter overrides the account’s language', async () => {
  const account = await backend.signUp({ plan: 'annual', language: 'es' });
  const { body } = await account.get('/journal?language=en');
  expect(body).toContain('/Lang (en)');
});

test('rejects an unsupported language', async () => {
  const account = await backend.signUp({ plan: 'annual' });
  const { body } = await account.get('/journal?language=fr');
  expect(body.error.code).toBe('invalid_input');
});
