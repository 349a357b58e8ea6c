import { access, constants, mkdir } from 'node:fs/promises';
import { once } from 'lodash-es';
import { ValidationError } from 'yup';
import { realAdapters } from './adapters';
import { createApp } from './app';
import { openBackend } from './backend';
import { isOutage } from './db/outage';
import { createLog } from './log';
import { productRoutes } from './routes';
import { listen } from './server';
import { readSettings } from './settings';

const log = createLog('info');

const crash = (err: unknown, message: string): never => {
  log.fatal({ err }, message);
  process.exit(1);
};

const start = async (): Promise<void> => {
  const settings = readSettings(process.env);
  await mkdir(settings.MEDIA_DIR, { recursive: true });
  await access(settings.MEDIA_DIR, constants.W_OK);
  const { context, close } = await openBackend(
    settings,
    realAdapters(settings, log),
  );
  const { port, drain } = await listen(
    createApp(context, productRoutes(context)),
    settings,
  );

  const stop = once(async () => {
    log.info('draining');
    await drain();
    await close();
    log.info('stopped');
    process.exit(0);
  });
  process.on('SIGTERM', stop).on('SIGINT', stop);
  log.info({ port }, 'listening');
};

// Node itself would print the whole error, with any data that it quotes.
process.on('uncaughtException', error => crash(error, 'crashed'));

await start().catch(error => {
  if (error instanceof ValidationError) {
    console.error(
      ['Remanso cannot start:', ...error.errors.sort()].join('\n  '),
    );
    process.exit(1);
  }
  crash(error, isOutage(error) ? 'cannot reach DATABASE_URL' : 'cannot start');
});
