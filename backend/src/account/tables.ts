import { TEACHER_STATUSES } from '@remanso/core/model/account';
import { LEVELS } from '@remanso/core/model/catalog';
import { boolean, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { benefit, language } from '../catalog/tables';
import { moment } from '../db/columns';

export const memberLevel = pgEnum('member_level', LEVELS);
export const teacherStatus = pgEnum('teacher_status', TEACHER_STATUSES);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** What the stores know the account by. */
  authId: uuid().notNull().unique().defaultRandom(),
  email: text().notNull().unique(),
  phone: text(),
  displayName: text().notNull().default(''),
  language: language().notNull().default('en'),
  interests: benefit().array().notNull().default([]),
  level: memberLevel().notNull().default('beginner'),
  avoided: text().array().notNull().default([]),
  hideAvoided: boolean().notNull().default(false),
  onboarded: boolean().notNull().default(false),
  teacherStatus: teacherStatus().notNull().default('none'),
  createdAt: moment().notNull().defaultNow(),
});

/** The column of a record that belongs to an account and is deleted with it. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
