import { createServer } from 'vite';
import { appServerConfig } from './appServer';
import { DEV_DATABASE_URL, ensureDatabase } from './backend/database';
import { DEV_DEFAULTS } from './backend/defaults';
import { startDevBackend } from './backend/devBackend';
import { loadSampleData } from './sample/load';

const {
  PORT = DEV_DEFAULTS.PORT,
  APP_PORT = '5173',
  SAMPLE_DATA,
} = process.env;

const stop = (line: string): never => {
  console.error(line);
  return process.exit(1);
};

await ensureDatabase(DEV_DATABASE_URL).catch((error: NodeJS.ErrnoException) =>
  stop(
    `PostgreSQL is unreachable (${error.message || error.code}). Start it, or set DATABASE_URL to its address.`,
  ),
);

console.log('Starting Remanso. The first start also loads the sample catalog.');

const app = await createServer(
  appServerConfig(`http://127.0.0.1:${PORT}`, Number(APP_PORT)),
);
await app
  .listen()
  .catch((error: Error) =>
    stop(`${error.message}. Set APP_PORT to a free port.`),
  );

const backend = await startDevBackend({
  env: process.env,
  prepare: SAMPLE_DATA === 'none' ? undefined : loadSampleData,
}).catch((error: NodeJS.ErrnoException) => {
  if (error.code === 'EADDRINUSE') {
    stop(`Port ${PORT} is already in use. Set PORT to a free port.`);
  }
  throw error;
});

console.log(`
  Remanso is ready.

  App and dev panel   http://localhost:${APP_PORT}
  Backend             ${backend.url}
`);
