import type { RecordingKind } from '@remanso/core/model/catalog';
import type { Language } from '@remanso/core/model/language';
import type { ItemRecord } from '@remanso/core/validation/publishing';
import { sql } from 'drizzle-orm';
import { chunk, map } from 'lodash-es';
import {
  bodies,
  captions,
  contentItems,
  contentTerms,
  courseLessons,
  poseCues,
  recordings,
} from '../../catalog/tables';
import { insertRows, isAnyOf, upsertRows } from '../../db/bulk';
import type { Database } from '../../db/connect';
import { defaultPosterKey } from '../media/defaultPosters';
import { readingSeconds } from './articleHtml';
import { EDITIONS, type Edition } from './editions';
import type { MediaByKey } from './mediaFields';
import { TAG_FIELDS } from './tags';

const BATCH_SIZE = 250;

/** The item id column of each child table of `contentItems`. */
const ITEM_ID_COLUMNS = [
  recordings.contentId,
  captions.contentId,
  bodies.contentId,
  poseCues.contentId,
  contentTerms.contentId,
  courseLessons.courseId,
];

interface Writing {
  revision: number;
  now: Date;
  media: MediaByKey;
}

const itemRow = (
  item: ItemRecord,
  { revision, now }: Writing,
): typeof contentItems.$inferSelect => ({
  id: item.id,
  type: item.type,
  titleEn: item.titleEn,
  titleEs: item.titleEs,
  descriptionEn: item.descriptionEn,
  descriptionEs: item.descriptionEs,
  teacherId: item.teacher,
  level: item.level,
  benefits: item.benefits,
  posterKey: item.poster ?? defaultPosterKey(item),
  isFree: item.isFree,
  ceuHours: item.ceuHours,
  ceuCategory: item.ceuCategory,
  certificateEnabled: item.certificate,
  publishedAt: new Date(item.publishedAt),
  withdrawnAt: item.withdrawn ? now : null,
  revision,
});

const insertParts = async (
  tx: Database,
  items: ItemRecord[],
  media: MediaByKey,
): Promise<void> => {
  /** The rows of one part, in each language that each item has it in. */
  const rowsOf = <Part extends Exclude<keyof Edition, 'language'>, Row>(
    part: Part,
    toRows: (value: NonNullable<ItemRecord[Edition[Part]]>) => Row[],
  ): (Row & { contentId: string; language: Language })[] =>
    items.flatMap(item =>
      EDITIONS.flatMap(edition => {
        const value = item[edition[part]];
        return (value ? toRows(value) : []).map(row => ({
          contentId: item.id,
          language: edition.language,
          ...row,
        }));
      }),
    );

  await insertRows(
    tx,
    recordings,
    rowsOf('media', mediaKey => {
      const { kind, durationSec } = media.get(mediaKey)!;
      return [{ mediaKey, kind: kind as RecordingKind, durationSec }];
    }),
  );
  await insertRows(
    tx,
    captions,
    rowsOf('captions', mediaKey => [{ mediaKey }]),
  );
  await insertRows(
    tx,
    bodies,
    rowsOf('body', html => [{ html, readingSec: readingSeconds(html) }]),
  );
  await insertRows(
    tx,
    poseCues,
    rowsOf('timeline', cues =>
      cues.map(({ pose, startSec }) => ({ poseId: pose, startSec })),
    ),
  );
  await insertRows(
    tx,
    contentTerms,
    items.flatMap(item =>
      TAG_FIELDS.flatMap(field => item[field]).map((termId, position) => ({
        contentId: item.id,
        termId,
        position,
      })),
    ),
  );
  await insertRows(
    tx,
    courseLessons,
    items.flatMap(({ id, lessons }) =>
      lessons.map((lessonId, position) => ({
        courseId: id,
        lessonId,
        position,
      })),
    ),
  );
};

/** Not batched: without statistics, PostgreSQL would scan each table once per batch. */
const deleteParts = async (tx: Database, itemIds: string[]): Promise<void> => {
  for (const column of ITEM_ID_COLUMNS) {
    await tx.delete(column.table).where(isAnyOf(column, itemIds));
  }
};

/** Every instance reads the new rows at once, before autovacuum would analyze them. */
const updateStatistics = async (tx: Database): Promise<void> => {
  await tx.execute(sql`analyze ${contentItems}`);
  for (const column of ITEM_ID_COLUMNS) {
    await tx.execute(sql`analyze ${column.table}`);
  }
};

export const writeItems = async (
  tx: Database,
  items: ItemRecord[],
  writing: Writing,
): Promise<void> => {
  const batches = chunk(items, BATCH_SIZE);
  // Every item goes in before any part, since a course may precede its lessons.
  for (const batch of batches) {
    await upsertRows(
      tx,
      contentItems,
      batch.map(item => itemRow(item, writing)),
    );
  }
  await deleteParts(tx, map(items, 'id'));
  for (const batch of batches) {
    await insertParts(tx, batch, writing.media);
  }
  if (items.length > BATCH_SIZE) {
    await updateStatistics(tx);
  }
};
