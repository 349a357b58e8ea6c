import type { Recording } from '@remanso/core/model/catalog';
import type { Language } from '@remanso/core/model/language';
import type { Term } from '@remanso/core/model/vocabulary';
import { and, gt, sql } from 'drizzle-orm';
import type { Database } from '../db/connect';
import { readTerms } from '../vocabulary/queries';
import { catalogRevision, contentItems, teachers } from './tables';

const BATCH_SIZE = 1000;

export const readRevision = async (db: Database): Promise<number> => {
  const [row] = await db.select().from(catalogRevision);
  return row?.revision ?? 0;
};

const readBatch = (db: Database, since: number, afterId: string) =>
  db
    .select({
      id: contentItems.id,
      type: contentItems.type,
      title: { en: contentItems.titleEn, es: contentItems.titleEs },
      teacherId: contentItems.teacherId,
      level: contentItems.level,
      benefits: contentItems.benefits,
      posterKey: contentItems.posterKey,
      isFree: contentItems.isFree,
      publishedAt: contentItems.publishedAt,
      revision: contentItems.revision,
      withdrawn: sql<boolean>`withdrawn_at is not null`,
      termIds: sql<string[]>`to_json(array(
        select term_id from content_terms
        where content_id = content_items.id order by position))`,
      lessonIds: sql<string[]>`to_json(array(
        select lesson_id from course_lessons
        where course_id = content_items.id order by position))`,
      recordings: sql<Recording[]>`to_json(array(
        select json_build_object('language', language, 'kind', kind, 'durationSec', duration_sec)
        from recordings where content_id = content_items.id order by language))`,
      texts: sql<{ language: Language; durationSec: number }[]>`to_json(array(
        select json_build_object('language', language, 'durationSec', reading_sec)
        from bodies where content_id = content_items.id order by language))`,
    })
    .from(contentItems)
    .where(and(gt(contentItems.revision, since), gt(contentItems.id, afterId)))
    .orderBy(contentItems.id)
    .limit(BATCH_SIZE);

export type ItemRow = Awaited<ReturnType<typeof readBatch>>[number];
export type TeacherRow = typeof teachers.$inferSelect;

/** The items that changed after a revision, a batch at a time. */
export async function* changedItems(
  db: Database,
  since: number,
): AsyncGenerator<ItemRow[]> {
  let batch: ItemRow[] = [];
  do {
    batch = await readBatch(db, since, batch.at(-1)?.id ?? '');
    yield batch;
  } while (batch.length === BATCH_SIZE);
}

export interface Names {
  terms: Map<string, Term>;
  teachers: Map<string, TeacherRow>;
}

const byId = <T extends { id: string }>(rows: T[]): Map<string, T> =>
  new Map(rows.map(row => [row.id, row]));

export const readNames = async (db: Database): Promise<Names> => ({
  terms: byId(await readTerms(db)),
  teachers: byId(await db.select().from(teachers).orderBy(teachers.name)),
});
