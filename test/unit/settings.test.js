import { expect, test } from 'vitest';
import { readSettings } from '../../backend/src/settings';
import { DEV_DEFAULTS } from '../../dev/backend/defaults';

const readWithDefaults = env =>
  readSettings({
    ...DEV_DEFAULTS,
    PUBLIC_URL: 'http://localhost:4000',
    SMTP_URL: 'smtp://localhost',
    ...env,
  });

test.each([
  [{ SECRET_KEY: 'hunter2' }, 'SECRET_KEY is too weak'],
  [{ EDITOR_KEY: 'ab'.repeat(32) }, 'EDITOR_KEY is too weak'],
  [{ EDITOR_KEY: DEV_DEFAULTS.SECRET_KEY }, 'must differ from SECRET_KEY'],
  [{ PUBLIC_URL: 'localhost:4000' }, 'PUBLIC_URL must be an address'],
  [{ MEDIA_DIR: ' ' }, 'MEDIA_DIR is not set'],
  [{ PORT: 'http' }, 'PORT must be a number'],
])('%j is refused', (env, message) => {
  expect(() => readWithDefaults(env)).toThrow(message);
});

test.each([
  [{ PUBLIC_URL: 'http://api.remanso.test' }, 0],
  [{ PUBLIC_URL: 'https://api.remanso.test' }, 1],
  [{ PUBLIC_URL: 'https://api.remanso.test', PROXY_HOPS: '0' }, 0],
])('%j sets PROXY_HOPS to %i', (env, expected) => {
  expect(readWithDefaults(env).PROXY_HOPS).toBe(expected);
});
