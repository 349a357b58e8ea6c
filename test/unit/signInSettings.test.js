import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { signInAdapters } from '../../backend/src/auth/adapters';
import { signInSettings } from '../../backend/src/auth/settings';

const APPLE_SETTINGS = {
  APPLE_SIGN_IN_CLIENT_ID: 'app.remanso',
  APPLE_SIGN_IN_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'KEY',
};

const createAdapters = env => signInAdapters(signInSettings.validateSync(env));

test('SMS and both providers are off by default', () => {
  expect(createAdapters({})).toEqual({ providers: {} });
});

test('APPLE_SIGN_IN_KEY may have escaped newlines', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const { providers } = createAdapters({
    ...APPLE_SETTINGS,
    APPLE_SIGN_IN_KEY: pem.replaceAll('\n', '\\n'),
  });
  expect(providers.apple.client).toEqual({ clientId: 'app.remanso' });
});

test.each([
  ['APPLE_SIGN_IN_KEY is not set', APPLE_SETTINGS],
  [
    'APPLE_SIGN_IN_KEY must be the contents',
    { ...APPLE_SETTINGS, APPLE_SIGN_IN_KEY: 'AuthKey.p8' },
  ],
  ['SMS_URL must be a URL', { SMS_URL: 'sms.example.com' }],
])('invalid settings report "%s"', (expectedMessage, env) => {
  expect(() => createAdapters(env)).toThrow(expectedMessage);
});
