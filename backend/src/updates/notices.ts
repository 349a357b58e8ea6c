import type {
  NoticeChange,
  NoticeRecord,
} from '@remanso/core/validation/publishingNotices';
import { eq, inArray } from 'drizzle-orm';
import { difference, map } from 'lodash-es';
import { contentItems, teachers } from '../catalog/tables';
import type { Context } from '../context';
import { replaceRows, upsertRows } from '../db/bulk';
import type { Database } from '../db/connect';
import { Refusal } from '../http/Refusal';
import { logChanges } from '../publishing/changeLog';
import { changedFields, overlay } from '../publishing/records';
import { readNotices } from './queries';
import { noticeItems, notices, noticeTeachers } from './tables';

const requireKnown = async (
  db: Database,
  table: typeof contentItems | typeof teachers,
  noun: string,
  ids: string[],
): Promise<void> => {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(inArray(table.id, ids));
  const unknown = difference(ids, map(rows, 'id'));
  if (unknown.length) {
    throw new Refusal(
      'invalid_input',
      `No ${noun} has the id ${unknown.join(' or ')}.`,
    );
  }
};

/** Creates a notice, or changes the given fields of one. */
export const saveNotice = (
  { db, now }: Context,
  change: NoticeChange,
): Promise<NoticeRecord> =>
  db.transaction(async tx => {
    const { id: noticeId } = change;
    const [stored] = await readNotices(tx, 1, eq(notices.id, noticeId));
    const notice = overlay<NoticeRecord>(
      stored ?? {
        id: noticeId,
        titleEn: '',
        titleEs: null,
        bodyEn: '',
        bodyEs: null,
        publishedAt: now().toISOString(),
        contentIds: [],
        teacherIds: [],
      },
      change,
    );
    if (!notice.titleEn) {
      throw new Refusal('invalid_input', 'A notice needs an English title.');
    }
    await requireKnown(tx, contentItems, 'item', notice.contentIds);
    await requireKnown(tx, teachers, 'teacher', notice.teacherIds);

    await upsertRows(tx, notices, [
      { ...notice, publishedAt: new Date(notice.publishedAt) },
    ]);
    await replaceRows(
      tx,
      noticeItems,
      eq(noticeItems.noticeId, noticeId),
      notice.contentIds.map((contentId, position) => ({
        noticeId,
        contentId,
        position,
      })),
    );
    await replaceRows(
      tx,
      noticeTeachers,
      eq(noticeTeachers.noticeId, noticeId),
      notice.teacherIds.map((teacherId, position) => ({
        noticeId,
        teacherId,
        position,
      })),
    );
    await logChanges(tx, now(), [
      {
        action: stored ? 'update' : 'create',
        subject: `notices/${noticeId}`,
        fields: changedFields(stored, notice),
      },
    ]);
    return notice;
  });

export const removeNotice = async (tx: Database, id: string): Promise<void> => {
  const { rowCount } = await tx.delete(notices).where(eq(notices.id, id));
  if (!rowCount) {
    throw new Refusal('not_found', `No notice has the id ${id}.`);
  }
};
