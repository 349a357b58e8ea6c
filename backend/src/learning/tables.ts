import {
  date,
  index,
  numeric,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { item } from '../catalog/tables';
import { moment } from '../db/columns';

export const hours = () => numeric({ precision: 6, scale: 2, mode: 'number' });

/** The items whose recording or body an account was once given. */
export const deliveries = pgTable(
  'deliveries',
  { userId: owner(), contentId: item() },
  table => [primaryKey({ columns: [table.userId, table.contentId] })],
);

export const enrollments = pgTable(
  'enrollments',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    courseId: item(),
    startedAt: moment().notNull(),
    /** Dates the completion of a member who has only read, and so has no session. */
    timeZone: text().notNull().default('UTC'),
    completedAt: moment(),
    completedOn: date(),
    /** What the course was worth when it was completed. */
    ceuHours: hours(),
  },
  table => [
    unique().on(table.userId, table.courseId),
    index().on(table.courseId),
  ],
);

/** Each holds its own copy of all that it prints. */
export const certificates = pgTable(
  'certificates',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    courseId: item(),
    serial: text().notNull().unique(),
    name: text().notNull(),
    titleEn: text().notNull(),
    titleEs: text(),
    teacherName: text(),
    ceuHours: hours().notNull(),
    issuedAt: moment().notNull(),
    completedOn: date().notNull(),
  },
  table => [unique().on(table.userId, table.courseId)],
);
