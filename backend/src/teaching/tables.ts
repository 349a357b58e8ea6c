import { CEU_SOURCES, REQUEST_STATUSES } from '@remanso/core/model/teaching';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  numeric,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { ceuCategory } from '../catalog/tables';
import { moment } from '../db/columns';
import { hours } from '../learning/tables';

export const requestStatus = pgEnum('request_status', REQUEST_STATUSES);
export const ceuSource = pgEnum('ceu_source', CEU_SOURCES);

/** An account's latest request for teacher status. */
export const teacherRequests = pgTable('teacher_requests', {
  id: uuid().primaryKey().defaultRandom(),
  userId: owner().unique(),
  school: text().notNull(),
  registryNumber: text().notNull(),
  status: requestStatus().notNull(),
  reason: text(),
  requestedAt: moment().notNull(),
});

export const ceuEntries = pgTable(
  'ceu_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    source: ceuSource().notNull(),
    refId: text().notNull(),
    titleEn: text().notNull(),
    titleEs: text(),
    category: ceuCategory().notNull(),
    hours: hours().notNull(),
    earnedAt: moment().notNull(),
    earnedOn: date().notNull(),
  },
  table => [
    unique().on(table.userId, table.source, table.refId),
    check('ceu_entries_hours', sql`${table.hours} > 0`),
  ],
);

const price = () =>
  numeric({ precision: 12, scale: 2, mode: 'number' }).notNull();

export const trainings = pgTable('trainings', {
  id: text().primaryKey(),
  titleEn: text().notNull(),
  titleEs: text(),
  descriptionEn: text().notNull(),
  descriptionEs: text(),
  place: text().notNull(),
  startsOn: date(),
  ceuHours: hours().notNull(),
  ceuCategory: ceuCategory().notNull(),
  priceFull: price(),
  priceTeacher: price(),
  currency: text().notNull(),
  checkoutUrl: text().notNull(),
  buyHiddenOn: text().array().notNull(),
  withdrawn: boolean().notNull(),
});
