import type { ContentCard } from '@remanso/core/model/catalog';
import type { TermKind } from '@remanso/core/model/vocabulary';
import type { Database } from '../db/connect';
import { imageUrl } from '../media/images';
import {
  changedItems,
  readNames,
  readRevision,
  type ItemRow,
  type Names,
} from './changes';

/** What is kept in memory of an item. */
export interface Listing {
  card: ContentCard;
  /** All of its tags, props and topics included. */
  termIds: string[];
  publishedAt: number;
  /** The revision that added it, or that brought it back. */
  addedIn: number;
}

/** A copy of one revision of the catalog, scheduled and withdrawn items included. */
export interface Stock extends Names {
  revision: number;
  listings: Map<string, Listing>;
}

const toListing = (
  row: ItemRow,
  held: Listing | undefined,
  names: Names,
  publicUrl: string,
): Listing => {
  // Ids come from the vocabulary, so that every item shares one copy of each.
  const terms = row.termIds.map(id => names.terms.get(id)!);
  const idsOf = (kind: TermKind): string[] =>
    terms.filter(term => term.kind === kind).map(({ id }) => id);
  const teacher = names.teachers.get(row.teacherId ?? '');
  const versions = row.recordings.length > 0 ? row.recordings : row.texts;
  const isSeries = row.lessonIds.length > 0;
  const publishedAt = row.publishedAt.getTime();
  return {
    card: {
      id: row.id,
      type: row.type,
      format: isSeries ? 'series' : (row.recordings[0]?.kind ?? 'text'),
      title: row.title,
      teacherId: teacher?.id ?? null,
      teacherName: teacher?.name ?? null,
      styles: idsOf('style'),
      benefits: row.benefits,
      poses: idsOf('pose'),
      level: row.level,
      durationSec: versions[0]?.durationSec ?? 0,
      posterUrl: imageUrl(publicUrl, row.posterKey, 'card'),
      languages: versions.map(({ language }) => language),
      recordings: row.recordings,
      isFree: row.isFree,
      publishedAt: row.publishedAt.toISOString(),
      lessonIds: isSeries ? row.lessonIds : undefined,
      withdrawn: row.withdrawn || undefined,
    },
    termIds: terms.map(({ id }) => id),
    publishedAt,
    addedIn: held && !held.card.withdrawn ? held.addedIn : row.revision,
  };
};

/** Reads the current revision, fetching only the items that `held` lacks. */
export const readStock = (
  db: Database,
  publicUrl: string,
  held?: Stock,
): Promise<Stock> =>
  db.transaction(
    async tx => {
      const revision = await readRevision(tx);
      const names = await readNames(tx);
      // A revision that fell means that a backup was restored.
      const base = held && held.revision <= revision ? held : undefined;
      const listings = new Map(base?.listings);
      for await (const rows of changedItems(tx, base?.revision ?? -1)) {
        for (const row of rows) {
          listings.set(
            row.id,
            toListing(row, listings.get(row.id), names, publicUrl),
          );
        }
      }
      return { ...names, revision, listings };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
