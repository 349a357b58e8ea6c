import type { RecordingKind } from '@remanso/core/model/catalog';
import type { Language } from '@remanso/core/model/language';
import type { ItemRecord } from '@remanso/core/validation/publishing';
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
import { isAnyOf, replaceRows, upsertRows } from '../../db/bulk';
import type { Database } from '../../db/connect';
import { defaultPosterKey } from '../media/defaultPosters';
import { readingSeconds } from './articleHtml';
import { EDITIONS, type Edition } from './editions';
import type { MediaByKey } from './mediaFields';
import { TAG_FIELDS } from './tags';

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

const writeParts = async (
  tx: Database,
  items: ItemRecord[],
  media: MediaByKey,
): Promise<void> => {
  const ids = map(items, 'id');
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

  await replaceRows(
    tx,
    recordings,
    isAnyOf(recordings.contentId, ids),
    rowsOf('media', mediaKey => {
      const { kind, durationSec } = media.get(mediaKey)!;
      return [{ mediaKey, kind: kind as RecordingKind, durationSec }];
    }),
  );
  await replaceRows(
    tx,
    captions,
    isAnyOf(captions.contentId, ids),
    rowsOf('captions', mediaKey => [{ mediaKey }]),
  );
  await replaceRows(
    tx,
    bodies,
    isAnyOf(bodies.contentId, ids),
    rowsOf('body', html => [{ html, readingSec: readingSeconds(html) }]),
  );
  await replaceRows(
    tx,
    poseCues,
    isAnyOf(poseCues.contentId, ids),
    rowsOf('timeline', cues =>
      cues.map(({ pose, startSec }) => ({ poseId: pose, startSec })),
    ),
  );
  await replaceRows(
    tx,
    contentTerms,
    isAnyOf(contentTerms.contentId, ids),
    items.flatMap(item =>
      TAG_FIELDS.flatMap(field => item[field]).map((termId, position) => ({
        contentId: item.id,
        termId,
        position,
      })),
    ),
  );
  await replaceRows(
    tx,
    courseLessons,
    isAnyOf(courseLessons.courseId, ids),
    items.flatMap(({ id, lessons }) =>
      lessons.map((lessonId, position) => ({
        courseId: id,
        lessonId,
        position,
      })),
    ),
  );
};

export const writeItems = async (
  tx: Database,
  items: ItemRecord[],
  writing: Writing,
): Promise<void> => {
  const batches = chunk(items, 250);
  // Every item goes in before any part, since a course may precede its lessons.
  for (const batch of batches) {
    await upsertRows(
      tx,
      contentItems,
      batch.map(item => itemRow(item, writing)),
    );
  }
  for (const batch of batches) {
    await writeParts(tx, batch, writing.media);
  }
};
