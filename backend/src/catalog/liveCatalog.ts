import type { ContentCard } from '@remanso/core/model/catalog';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Database } from '../db/connect';
import { buildIndex, type SearchIndex } from '../search/searchIndex';
import { seedVocabulary } from '../vocabulary/queries';
import { readRevision } from './changes';
import { shelve, type Shelf } from './shelf';
import { readStock } from './stock';

/** The published catalog, held in memory and kept in step with PostgreSQL. */
export interface LiveCatalog {
  /** A published or withdrawn item's card. A scheduled item has none. */
  card(id: string): ContentCard | undefined;
  shelf(): Shelf;
  index(): SearchIndex;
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

const POLL_MS = 1000;

export const openCatalog = async ({
  db,
  log,
  now,
  publicUrl,
}: Sources): Promise<LiveCatalog> => {
  await seedVocabulary(db);
  let stock = await readStock(db, publicUrl);
  let shelf = await shelve(stock, publicUrl, now().getTime());
  let index = await buildIndex(shelf);
  const inOrder = pLimit(1);

  const catchUp = async (revision: number): Promise<void> => {
    const latest =
      revision === stock.revision
        ? stock
        : await readStock(db, publicUrl, stock);
    const time = now().getTime();
    const isCurrent =
      latest.revision === stock.revision &&
      time >= shelf.from &&
      time < shelf.until;
    if (!isCurrent) {
      // Requests go on reading the old shelf and index until both are ready.
      const next = await shelve(latest, publicUrl, time);
      [index, shelf, stock] = [await buildIndex(next), next, latest];
    }
  };

  // The revision is read outside the queue, so a dead connection holds up no later poll.
  const refresh = async (): Promise<void> =>
    inOrder(catchUp, await readRevision(db));

  let polling = Promise.resolve();
  const timer = setInterval(() => {
    polling = refresh().catch(err =>
      log.warn({ err }, 'catalog not refreshed'),
    );
  }, POLL_MS);

  return {
    card: id => shelf.cards.get(id),
    shelf: () => shelf,
    index: () => index,
    refresh,
    async close() {
      clearInterval(timer);
      await polling;
    },
  };
};
