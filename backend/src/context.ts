import type pg from 'pg';
import type { Adapters } from './adapters';
import type { AccessTokens } from './auth/accessTokens';
import type { LiveCatalog } from './catalog/liveCatalog';
import type { Database } from './db/connect';
import type { Settings } from './settings';

/** What routes and jobs work with. */
export interface Context extends Adapters {
  settings: Settings;
  db: Database;
  pool: pg.Pool;
  /** A separate pool with long timeouts, for publications. */
  publishingDb: Database;
  accessTokens: AccessTokens;
  catalog: LiveCatalog;
}
