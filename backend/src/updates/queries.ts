import type { NoticeRecord } from '@remanso/core/validation/publishingNotices';
import { desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../db/connect';
import { noticeItems, notices, noticeTeachers } from './tables';

/** Newest first. */
export const readNotices = async (
  db: Database,
  limit: number,
  where?: SQL,
): Promise<NoticeRecord[]> => {
  const linked = (
    links: typeof noticeItems | typeof noticeTeachers,
    id: PgColumn,
  ): SQL<string[]> =>
    sql`array${db.select({ id }).from(links).where(eq(links.noticeId, notices.id)).orderBy(links.position)}`;
  const rows = await db
    .select({
      ...getTableColumns(notices),
      contentIds: linked(noticeItems, noticeItems.contentId),
      teacherIds: linked(noticeTeachers, noticeTeachers.teacherId),
    })
    .from(notices)
    .where(where)
    .orderBy(desc(notices.publishedAt), notices.id)
    .limit(limit);
  return rows.map(row => ({
    ...row,
    publishedAt: row.publishedAt.toISOString(),
  }));
};
