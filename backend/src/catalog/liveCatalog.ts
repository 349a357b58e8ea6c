import type { ContentCard } from '@remanso/core/model/catalog';
import type { Logger } from 'pino';
import type { Database } from '../db/connect';

/** The published catalog, held in memory and kept in step with PostgreSQL. */
export interface LiveCatalog {
  /** A published or withdrawn item's card. A scheduled item has none. */
  card(id: string): ContentCard | undefined;
  /** Resolves once every change committed so far shows. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}

interface Sources {
  db: Database;
  log: Logger;
  now: () => Date;
  publicUrl: string;
}

export const openCatalog = async (_sources: Sources): Promise<LiveCatalog> => ({
  card: () => undefined,
  refresh: async () => {},
  close: async () => {},
});
