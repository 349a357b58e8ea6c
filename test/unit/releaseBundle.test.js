import { createRequire } from 'node:module';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { findDevSources } from '../../dev/bundle/findDevSources';

const require = createRequire(import.meta.url);

/** Loads metro.config.js with `apiUrl`, and makes the call that starts a bundle. */
const startBundle = ({ apiUrl, dev }) => {
  vi.stubEnv('API_URL', apiUrl);
  const configPath = require.resolve('../../metro.config.js');
  delete require.cache[configPath];
  return require(configPath).transformer.getTransformOptions([], { dev });
};

describe('API_URL', () => {
  afterEach(() => vi.unstubAllEnvs());

  test.each([
    undefined,
    '',
    'api.example.com',
    'http://localhost:4000',
    'https://api.example.com/',
    'https://api.example.com ',
  ])('a release bundle rejects %j', async apiUrl => {
    await expect(startBundle({ apiUrl, dev: false })).rejects.toThrow(
      'A release bundle requires API_URL',
    );
  });

  test.each(['https://api.example.com', 'https://example.com:8443/api'])(
    'a release bundle accepts %s',
    async apiUrl => {
      await expect(startBundle({ apiUrl, dev: false })).resolves.toHaveProperty(
        'transform',
      );
    },
  );

  test('a debug bundle does not require it', async () => {
    await expect(
      startBundle({ apiUrl: undefined, dev: true }),
    ).resolves.toHaveProperty('transform');
  });
});

describe('findDevSources', () => {
  test('finds the files in dev/, test/ and bench/', () => {
    const sources = ['/app/dev/a.ts', '/app/test/b.js', '/app/bench/c.js'];

    expect(findDevSources(sources, '/app')).toEqual([
      'dev/a.ts',
      'test/b.js',
      'bench/c.js',
    ]);
  });

  test('ignores directories of the same name at another depth', () => {
    const sources = ['/dev/app/src/a.ts', '/dev/app/node_modules/b/test/b.js'];

    expect(findDevSources(sources, '/dev/app')).toEqual([]);
  });
});
