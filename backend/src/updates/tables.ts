import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { item, teachers } from '../catalog/tables';
import { moment } from '../db/columns';

export const notices = pgTable(
  'notices',
  {
    id: text().primaryKey(),
    titleEn: text().notNull(),
    titleEs: text(),
    bodyEn: text().notNull().default(''),
    bodyEs: text(),
    publishedAt: moment().notNull(),
  },
  table => [index().on(table.publishedAt)],
);

const notice = () =>
  text()
    .notNull()
    .references(() => notices.id, { onDelete: 'cascade' });

export const noticeItems = pgTable(
  'notice_items',
  { noticeId: notice(), contentId: item(), position: integer().notNull() },
  table => [primaryKey({ columns: [table.noticeId, table.contentId] })],
);

export const noticeTeachers = pgTable(
  'notice_teachers',
  {
    noticeId: notice(),
    teacherId: text()
      .notNull()
      .references(() => teachers.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.noticeId, table.teacherId] })],
);
