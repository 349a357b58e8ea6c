import type { ContentCard } from '@remanso/core/model/catalog';
import type { Logger } from 'pino';
import type { Database } from '../db/connect';
import { seedVocabulary } from '../vocabulary/queries';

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

export const openCatalog = async ({ db }: Sources): Promise<LiveCatalog> => {
  await seedVocabulary(db);
  return {
    card: () => undefined,
    refresh: async () => {},
    close: async () => {},
  };
};
