import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { appServerConfig } from '../../dev/appServer';
import { loadSampleData } from '../../dev/sample/load';
import { startTestBackend } from './backend';

/** A production browser build of the app, on a backend that holds the sample catalog. */
export const startSite = async () => {
  const outDir = await mkdtemp(join(tmpdir(), 'remanso-app-'));
  const [backend] = await Promise.all([
    startTestBackend({ prepare: loadSampleData }),
    build({ ...appServerConfig('', 0), build: { outDir } }),
  ]);
  const app = await preview({
    ...appServerConfig(backend.url, 0),
    build: { outDir },
  });

  return {
    backend,
    appUrl: app.resolvedUrls.local[0],
    async close() {
      await app.close();
      await Promise.all([backend.close(), rm(outDir, { recursive: true })]);
    },
  };
};
