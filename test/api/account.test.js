import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  createEmailAddress,
  createSocialRequest,
  createWrongCode,
  getErrorCode,
  requestCode,
  signInWithEmail,
} from '../support/auth';
import { startTestBackend } from '../support/backend';
import { codeSentTo } from '../support/codes';
import {
  exerciseAccount,
  publishExerciseFixtures,
} from '../support/exerciseAccount';

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
  await publishExerciseFixtures(backend);
});
afterAll(() => backend.close());

describe('PATCH /me', () => {
  test('changes only the given fields', async () => {
    const member = await backend.signUp({ level: 'advanced' });
    const { body } = await member.patch('/me', {
      displayName: ' Eglė O’Brien ',
    });
    expect(body.user).toEqual({ ...member.user, displayName: 'Eglė O’Brien' });
  });

  test('ignores fields outside the profile', async () => {
    const member = await backend.signUp();
    const { body } = await member.patch('/me', {
      email: createEmailAddress(),
      phone: '+34612345678',
      teacherStatus: 'verified',
    });
    expect(body.user).toEqual(member.user);
  });

  test.each([
    { displayName: ' ' },
    { displayName: null },
    { displayName: 'x'.repeat(81) },
    { language: 'fr' },
    { interests: ['wealth'] },
    { level: null },
  ])('rejects %j', async change => {
    const member = await backend.signUp();
    expect(getErrorCode(await member.patch('/me', change))).toBe(
      'invalid_input',
    );
  });
});

describe('GET /me/export', () => {
  let account;
  let otherAccount;
  let exportedData;

  beforeAll(async () => {
    [account, otherAccount] = await Promise.all([
      exerciseAccount(backend),
      exerciseAccount(backend),
    ]);
    exportedData = (await account.member.get('/me/export')).body;
  });

  test('contains directly and indirectly owned rows', () => {
    const { email, phone } = account.identifiers;
    expect(exportedData).toMatchObject({
      users: [{ email, phone }],
      practice_sessions: [{ content_id: 'lesson', minutes: 10 }],
      playlist_items: [{ content_id: 'lesson' }],
    });
    expect(Object.values(exportedData)).not.toContainEqual([]);
  });

  test('contains nothing of another account', () => {
    expect(JSON.stringify(exportedData)).not.toContain(
      otherAccount.identifiers.id,
    );
  });

  test('omits credentials', () => {
    expect(JSON.stringify(exportedData)).not.toMatch(
      /sealed_token|seed_hash|purchase_id/,
    );
  });
});

describe('DELETE /me', () => {
  let account;
  let otherAccount;
  let otherDataBeforeDeletion;
  let revokeAppleToken;

  beforeAll(async () => {
    revokeAppleToken = vi.spyOn(backend.context.providers.apple, 'revoke');
    [account, otherAccount] = await Promise.all([
      exerciseAccount(backend),
      exerciseAccount(backend),
    ]);
    otherDataBeforeDeletion = (await otherAccount.member.get('/me/export'))
      .body;
    await account.member.delete('/me');
  });

  test('revokes the Apple refresh token', async () => {
    await vi.waitFor(() => expect(revokeAppleToken).toHaveResolved(), {
      timeout: 30_000,
    });
    expect(revokeAppleToken.mock.calls).toEqual([
      [`refresh-${account.identifiers.subject}`],
    ]);
  });

  test('is reported to a device that refreshes later', async () => {
    const { refreshToken } = account.member;
    expect(
      getErrorCode(
        await backend.nobody.post('/auth/refresh', { refreshToken }),
      ),
    ).toBe('account_deleted');
  });

  test('frees the e-mail address for a new account', async () => {
    const { user, entitlement } = await signInWithEmail(
      backend,
      account.identifiers.email,
    );
    expect(user).toMatchObject({
      onboarded: false,
      phone: null,
      teacherStatus: 'none',
    });
    expect(entitlement.status).toBe('none');
  });

  test('frees the social identity for a new account', async () => {
    const email = createEmailAddress();
    const request = await createSocialRequest(backend.nobody, 'apple', {
      email,
      sub: account.identifiers.subject,
    });
    expect(
      (await backend.nobody.post('/auth/social', request)).body.user.email,
    ).toBe(email);
  });

  test('leaves other accounts unchanged', async () => {
    expect((await otherAccount.member.get('/me/export')).body).toEqual(
      otherDataBeforeDeletion,
    );
  });
});

describe('POST /delete-account', () => {
  const submitForm = async (fields, language = 'en') => {
    const response = await fetch(`${backend.url}/delete-account`, {
      method: 'POST',
      headers: { 'accept-language': language },
      body: new URLSearchParams(fields),
    });
    return { status: response.status, html: await response.text() };
  };

  test('keeps the account on a wrong code', async () => {
    const { email, get } = await backend.signUp();
    await submitForm({ email });
    const code = createWrongCode(await codeSentTo(backend.nobody, email));
    expect((await submitForm({ email, code })).html).toContain(
      'isn’t the code',
    );
    expect((await get('/me')).status).toBe(200);
  });

  test('does not accept a sign-in code', async () => {
    const { email, get } = await backend.signUp();
    const code = await requestCode(backend.nobody, email);
    expect((await submitForm({ email, code })).status).toBe(400);
    expect((await get('/me')).status).toBe(200);
  });

  test('answers known and unknown addresses alike', async () => {
    const { email } = await backend.signUp();
    const unknownEmail = createEmailAddress();
    const known = await submitForm({ email });
    const unknown = await submitForm({ email: unknownEmail });
    expect(unknown.html.replaceAll(unknownEmail, email)).toBe(known.html);
  });

  test('returns an invalid address as escaped text', async () => {
    const { status, html } = await submitForm({ email: '"><b>ana' });
    expect(status).toBe(400);
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;ana"');
  });

  test('follows Accept-Language', async () => {
    const { html } = await submitForm({ email: createEmailAddress() }, 'es-MX');
    expect(html).toContain('Eliminar mi cuenta');
  });
});
