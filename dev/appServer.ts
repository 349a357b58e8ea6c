import { fileURLToPath } from 'node:url';
import type { InlineConfig } from 'vite';

/** Vite's settings for the app on loopback, with /api passed on to the backend. */
export const appServerConfig = (
  backendUrl: string,
  port: number,
): InlineConfig => ({
  configFile: fileURLToPath(
    new URL('browser/vite.config.mjs', import.meta.url),
  ),
  logLevel: 'error',
  preview: { port },
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      '/api/': {
        target: backendUrl,
        rewrite: path => path.slice('/api'.length),
      },
    },
  },
});
