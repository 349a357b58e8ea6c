import type { Adapters } from './adapters';
import { createAccessTokens } from './auth/accessTokens';
import { openCatalog } from './catalog/liveCatalog';
import type { Context } from './context';
import { connect, PUBLISHING_POOL } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { startWorker } from './jobs/worker';
import type { Settings } from './settings';

export interface Backend {
  context: Context;
  close(): Promise<void>;
}

/** Migrates, loads the catalog and starts the jobs: all but listening. */
export const openBackend = async (
  settings: Settings,
  adapters: Adapters,
): Promise<Backend> => {
  const { log, now } = adapters;
  await migrateDatabase(settings.DATABASE_URL);
  const { db, pool } = connect(settings.DATABASE_URL, log);
  const publishing = connect(settings.DATABASE_URL, log, PUBLISHING_POOL);
  const catalog = await openCatalog({
    db,
    log,
    now,
    publicUrl: settings.PUBLIC_URL,
  });
  const accessTokens = createAccessTokens(settings.SECRET_KEY, now);
  const context: Context = {
    ...adapters,
    settings,
    db,
    pool,
    publishingDb: publishing.db,
    catalog,
    accessTokens,
  };
  const worker = await startWorker(context);

  return {
    context,
    async close() {
      await Promise.all([worker.stop(), catalog.close()]);
      await Promise.all([pool.end(), publishing.pool.end()]);
    },
  };
};
