import type { ItemRecord } from '@remanso/core/validation/publishing';
import { eq, gt } from 'drizzle-orm';
import { chunk, groupBy } from 'lodash-es';
import {
  bodies,
  captions,
  contentItems,
  contentTerms,
  courseLessons,
  poseCues,
  recordings,
  terms,
} from '../../catalog/tables';
import { isAnyOf } from '../../db/bulk';
import type { Database } from '../../db/connect';
import { isDefaultPoster } from '../media/defaultPosters';
import { fileTags } from './tags';

const PAGE_SIZE = 500;

/** Groups parts by item and language, and gives a way to ask for a group. */
const partsOf = <T extends { contentId: string; language?: string }>(
  rows: T[],
): ((contentId: string, language?: string) => T[]) => {
  const groups = groupBy(rows, row => `${row.contentId} ${row.language}`);
  return (contentId, language) => groups[`${contentId} ${language}`] ?? [];
};

const readSome = async (db: Database, ids: string[]): Promise<ItemRecord[]> => {
  const rows = await db
    .select()
    .from(contentItems)
    .where(isAnyOf(contentItems.id, ids))
    .orderBy(contentItems.id);
  if (!rows.length) {
    return [];
  }
  const recordingsOf = partsOf(
    await db
      .select()
      .from(recordings)
      .where(isAnyOf(recordings.contentId, ids)),
  );
  const captionsOf = partsOf(
    await db.select().from(captions).where(isAnyOf(captions.contentId, ids)),
  );
  const bodiesOf = partsOf(
    await db.select().from(bodies).where(isAnyOf(bodies.contentId, ids)),
  );
  const cuesOf = partsOf(
    await db
      .select()
      .from(poseCues)
      .where(isAnyOf(poseCues.contentId, ids))
      .orderBy(poseCues.startSec),
  );
  const tagsOf = partsOf(
    await db
      .select({
        contentId: contentTerms.contentId,
        id: terms.id,
        kind: terms.kind,
      })
      .from(contentTerms)
      .innerJoin(terms, eq(terms.id, contentTerms.termId))
      .where(isAnyOf(contentTerms.contentId, ids))
      .orderBy(contentTerms.position),
  );
  const lessonsOf = partsOf(
    await db
      .select({ contentId: courseLessons.courseId, id: courseLessons.lessonId })
      .from(courseLessons)
      .where(isAnyOf(courseLessons.courseId, ids))
      .orderBy(courseLessons.position),
  );
  const timelineOf = (id: string, language: string): ItemRecord['timelineEn'] =>
    cuesOf(id, language).map(({ poseId, startSec }) => ({
      pose: poseId,
      startSec,
    }));

  return rows.map(({ id, ...row }) => ({
    id,
    type: row.type,
    titleEn: row.titleEn,
    titleEs: row.titleEs,
    descriptionEn: row.descriptionEn,
    descriptionEs: row.descriptionEs,
    teacher: row.teacherId,
    ...fileTags(tagsOf(id)),
    benefits: row.benefits,
    level: row.level,
    poster: isDefaultPoster(row.posterKey) ? null : row.posterKey,
    mediaEn: recordingsOf(id, 'en')[0]?.mediaKey ?? null,
    mediaEs: recordingsOf(id, 'es')[0]?.mediaKey ?? null,
    captionsEn: captionsOf(id, 'en')[0]?.mediaKey ?? null,
    captionsEs: captionsOf(id, 'es')[0]?.mediaKey ?? null,
    timelineEn: timelineOf(id, 'en'),
    timelineEs: timelineOf(id, 'es'),
    bodyEn: bodiesOf(id, 'en')[0]?.html ?? null,
    bodyEs: bodiesOf(id, 'es')[0]?.html ?? null,
    lessons: lessonsOf(id).map(lesson => lesson.id),
    ceuHours: row.ceuHours,
    ceuCategory: row.ceuCategory,
    certificate: row.certificateEnabled,
    isFree: row.isFree,
    publishedAt: row.publishedAt.toISOString(),
    withdrawn: row.withdrawnAt !== null,
  }));
};

/** Items as editors see them, scheduled and withdrawn ones included. */
export const readItemRecords = async (
  db: Database,
  ids: string[],
): Promise<ItemRecord[]> => {
  const records = [];
  for (const some of chunk(ids, PAGE_SIZE)) {
    records.push(...(await readSome(db, some)));
  }
  return records;
};

/** The items that follow an id. After the last, the page is empty. */
export const readItemPage = async (
  db: Database,
  after = '',
): Promise<ItemRecord[]> => {
  const { id } = contentItems;
  const rows = await db
    .select({ id })
    .from(contentItems)
    .where(gt(id, after))
    .orderBy(id)
    .limit(PAGE_SIZE);
  return readSome(
    db,
    rows.map(row => row.id),
  );
};

/** The courses that list any of these items, and the lessons that they list. */
export const relatedItemIds = async (
  db: Database,
  ids: string[],
): Promise<string[]> => {
  const { courseId, lessonId } = courseLessons;
  const rows = await db
    .select({ id: courseId })
    .from(courseLessons)
    .where(isAnyOf(lessonId, ids))
    .union(
      db
        .select({ id: lessonId })
        .from(courseLessons)
        .where(isAnyOf(courseId, ids)),
    );
  return rows.map(({ id }) => id);
};
