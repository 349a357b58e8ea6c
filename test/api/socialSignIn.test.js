import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { signInAdapters } from '../../backend/src/auth/adapters';
import { googleProvider } from '../../backend/src/auth/social/google';
import { createLog } from '../../backend/src/log';
import {
  createEmailAddress,
  createSocialRequest,
  createWrongCode,
  getErrorCode,
  requestCode,
} from '../support/auth';
import { startTestBackend } from '../support/backend';

let backend;

beforeAll(async () => {
  backend = await startTestBackend({ adapters: { log: createLog('silent') } });
});
afterAll(() => backend.close());
afterEach(() => backend.travelTo());

const getTimestampIn = minutes => getUnixTime(addMinutes(Date.now(), minutes));
const createRequest = (provider, claims) =>
  createSocialRequest(backend.nobody, provider, claims);
const postSocial = request => backend.nobody.post('/auth/social', request);
const signInWithClaims = async (provider, claims, fields) =>
  postSocial({ ...(await createRequest(provider, claims)), ...fields });

const replaceProviders = providers => {
  const originalProviders = backend.context.providers;
  backend.context.providers = providers;
  onTestFinished(() => {
    backend.context.providers = originalProviders;
  });
};

describe.each(['apple', 'google'])('an ID token from %s', provider => {
  test('creates an account with the name from the provider', async () => {
    const { body } = await signInWithClaims(
      provider,
      {},
      { displayName: 'Alba Serrano' },
    );
    expect(body.user).toMatchObject({
      displayName: 'Alba Serrano',
      onboarded: false,
    });
  });

  test('identifies the account by subject after an e-mail change', async () => {
    const sub = randomUUID();
    const first = await signInWithClaims(provider, { sub });
    const second = await signInWithClaims(provider, {
      sub,
      email: createEmailAddress(),
    });
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test.each([
    ['another issuer', { iss: 'https://issuer.test' }],
    ['another audience', { aud: 'another.app' }],
    ['another nonce', { nonce: 'another-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['a past expiry', { exp: getTimestampIn(-2) }],
    ['a future issue date', { iat: getTimestampIn(30) }],
    ['an issue date over an hour ago', { iat: getTimestampIn(-62) }],
  ])('is rejected with %s', async (_description, claims) => {
    expect(getErrorCode(await signInWithClaims(provider, claims))).toBe(
      'identity_refused',
    );
  });

  test('is rejected when signed with another key', async () => {
    const request = await createRequest(provider);
    const signedPart = request.idToken.split('.', 2).join('.');
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const signature = sign('sha256', Buffer.from(signedPart), privateKey);
    const idToken = `${signedPart}.${signature.toString('base64url')}`;
    expect(getErrorCode(await postSocial({ ...request, idToken }))).toBe(
      'identity_refused',
    );
  });

  test('is rejected with a nonce that the backend did not issue', async () => {
    const nonce = 'client-generated';
    expect(
      getErrorCode(await signInWithClaims(provider, { nonce }, { nonce })),
    ).toBe('identity_refused');
  });

  test('is rejected with an expired nonce', async () => {
    const request = await createRequest(provider, { exp: getTimestampIn(60) });
    backend.travelTo(addMinutes(Date.now(), 16));
    expect(getErrorCode(await postSocial(request))).toBe('identity_refused');
  });

  test('is rejected on its second use', async () => {
    const request = await createRequest(provider);
    expect((await postSocial(request)).status).toBe(200);
    expect(getErrorCode(await postSocial(request))).toBe('identity_refused');
  });

  test('is rejected when the provider is not configured', async () => {
    replaceProviders(signInAdapters(backend.context.settings).providers);
    expect(getErrorCode(await signInWithClaims(provider))).toBe(
      'identity_refused',
    );
  });
});

describe('linking to an existing account', () => {
  test.each([
    ['google', 'gmail.com', {}],
    ['google', 'remanso.test', { hd: 'remanso.test' }],
    ['apple', 'remanso.test', { email_verified: 'true' }],
  ])('is automatic for %s at %s with %j', async (provider, domain, claims) => {
    const { id, email } = await backend.signUp({
      email: createEmailAddress(domain),
    });
    const { body } = await signInWithClaims(provider, { email, ...claims });
    expect(body.user.id).toBe(id);
  });

  test.each([
    ['google', 'remanso.test', {}],
    ['google', 'gmail.com', { email_verified: false }],
    ['apple', 'remanso.test', { email_verified: 'false' }],
    ['apple', 'remanso.test', { email: undefined }],
  ])(
    'requires a code for %s at %s with %o',
    async (provider, domain, claims) => {
      const { email } = await backend.signUp({
        email: createEmailAddress(domain),
      });
      expect(
        getErrorCode(await signInWithClaims(provider, { email, ...claims })),
      ).toBe('email_proof_needed');
    },
  );

  test('keeps the name of the account', async () => {
    const { email } = await backend.signUp({ displayName: 'Marisol Vega' });
    const { body } = await signInWithClaims(
      'apple',
      { email },
      { displayName: 'M. V.' },
    );
    expect(body.user.displayName).toBe('Marisol Vega');
  });

  const startPendingLink = async () => {
    const { id, email } = await backend.signUp();
    const claims = { email, sub: randomUUID() };
    const { ticket } = (await signInWithClaims('google', claims)).body.error
      .details;
    const code = await requestCode(backend.nobody, email);
    return { userId: id, claims, proof: { email, code, ticket } };
  };

  test('completes with the right code', async () => {
    const { userId, claims, proof } = await startPendingLink();
    await backend.nobody.post('/auth/verify', proof);
    expect((await signInWithClaims('google', claims)).body.user.id).toBe(
      userId,
    );
  });

  test('does not complete with a wrong code', async () => {
    const { claims, proof } = await startPendingLink();
    await backend.nobody.post('/auth/verify', {
      ...proof,
      code: createWrongCode(proof.code),
    });
    expect(getErrorCode(await signInWithClaims('google', claims))).toBe(
      'email_proof_needed',
    );
  });
});

test('an unreachable key set is reported as an outage', async () => {
  const { client } = backend.context.providers.google;
  replaceProviders({
    google: googleProvider(client, `${backend.url}/missing-keys`),
  });
  expect(getErrorCode(await signInWithClaims('google'))).toBe('unavailable');
});

test('Apple sign-in succeeds when the authorization code exchange fails', async () => {
  vi.spyOn(backend.context.providers.apple, 'exchange').mockRejectedValueOnce(
    new Error('Timeout'),
  );
  const response = await signInWithClaims(
    'apple',
    {},
    { authorizationCode: 'code' },
  );
  expect(response.status).toBe(200);
});
