import { realAdapters } from './adapters';
import { createApp } from './app';
import { openBackend } from './backend';
import { createLog } from './log';
import { productRoutes } from './routes';
import { readSettings } from './settings';

const settings = readSettings(process.env);
const log = createLog('info');
const { context, close } = await openBackend(
  settings,
  realAdapters(settings, log),
);
const server = createApp(context, productRoutes(context)).listen(
  { port: settings.PORT, host: settings.HOST },
  () => log.info({ port: settings.PORT }, 'listening'),
);
process.once('SIGTERM', () => server.close(close));
