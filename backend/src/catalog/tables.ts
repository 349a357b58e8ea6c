import {
  BENEFITS,
  CEU_CATEGORIES,
  CONTENT_LEVELS,
  CONTENT_TYPES,
  RECORDING_KINDS,
} from '@remanso/core/model/catalog';
import { LANGUAGES } from '@remanso/core/model/language';
import { TERM_KINDS } from '@remanso/core/model/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { moment } from '../db/columns';

export const language = pgEnum('language', LANGUAGES);
export const benefit = pgEnum('benefit', BENEFITS);
export const contentType = pgEnum('content_type', CONTENT_TYPES);
export const contentLevel = pgEnum('content_level', CONTENT_LEVELS);
export const ceuCategory = pgEnum('ceu_category', CEU_CATEGORIES);
export const recordingKind = pgEnum('recording_kind', RECORDING_KINDS);
export const termKind = pgEnum('term_kind', TERM_KINDS);

/** One row, which counts the changes to the catalog. */
export const catalogRevision = pgTable(
  'catalog_revision',
  {
    id: boolean().primaryKey().default(true),
    revision: integer().notNull(),
  },
  table => [check('catalog_revision_one_row', sql`${table.id}`)],
);

export const teachers = pgTable('teachers', {
  id: text().primaryKey(),
  name: text().notNull(),
  bioEn: text().notNull().default(''),
  bioEs: text(),
  photoKey: text(),
});

export const terms = pgTable('terms', {
  id: text().primaryKey(),
  kind: termKind().notNull(),
  nameEn: text().notNull(),
  nameEs: text(),
  sanskrit: text(),
  aliases: text().array().notNull().default([]),
  exclusive: boolean().notNull().default(false),
});

const term = () =>
  text()
    .notNull()
    .references(() => terms.id);

export const poseFamilies = pgTable(
  'pose_families',
  { poseId: term(), familyId: term() },
  table => [primaryKey({ columns: [table.poseId, table.familyId] })],
);

export const contentItems = pgTable(
  'content_items',
  {
    id: text().primaryKey(),
    type: contentType().notNull(),
    titleEn: text().notNull(),
    titleEs: text(),
    descriptionEn: text().notNull().default(''),
    descriptionEs: text(),
    teacherId: text().references(() => teachers.id),
    level: contentLevel().notNull().default('all'),
    benefits: benefit().array().notNull().default([]),
    posterKey: text().notNull(),
    isFree: boolean().notNull().default(false),
    ceuHours: numeric({ precision: 6, scale: 2, mode: 'number' })
      .notNull()
      .default(0),
    ceuCategory: ceuCategory().notNull().default('techniques'),
    certificateEnabled: boolean().notNull().default(false),
    publishedAt: moment().notNull(),
    withdrawnAt: moment(),
    /** The catalog revision that last changed it or any of its parts. */
    revision: integer().notNull(),
  },
  table => [
    index().on(table.revision),
    index().on(table.teacherId),
    check('content_items_ceu_hours', sql`${table.ceuHours} >= 0`),
  ],
);

/** The column of a record about one item. Items are withdrawn, never deleted. */
export const item = () =>
  text()
    .notNull()
    .references(() => contentItems.id);

/** An item's styles, poses, props and topics, told apart by the term's kind. */
export const contentTerms = pgTable(
  'content_terms',
  { contentId: item(), termId: term(), position: integer().notNull() },
  table => [
    primaryKey({ columns: [table.contentId, table.termId] }),
    index().on(table.termId),
  ],
);

export const recordings = pgTable(
  'recordings',
  {
    contentId: item(),
    language: language().notNull(),
    kind: recordingKind().notNull(),
    mediaKey: text().notNull(),
    durationSec: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.contentId, table.language] }),
    check('recordings_duration', sql`${table.durationSec} > 0`),
  ],
);

export const captions = pgTable(
  'captions',
  {
    contentId: item(),
    language: language().notNull(),
    mediaKey: text().notNull(),
  },
  table => [primaryKey({ columns: [table.contentId, table.language] })],
);

export const poseCues = pgTable(
  'pose_cues',
  {
    contentId: item(),
    language: language().notNull(),
    startSec: integer().notNull(),
    poseId: term(),
  },
  table => [
    primaryKey({ columns: [table.contentId, table.language, table.startSec] }),
    index().on(table.poseId),
  ],
);

export const bodies = pgTable(
  'bodies',
  {
    contentId: item(),
    language: language().notNull(),
    html: text().notNull(),
    readingSec: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.contentId, table.language] })],
);

export const courseLessons = pgTable(
  'course_lessons',
  { courseId: item(), lessonId: item(), position: integer().notNull() },
  table => [
    primaryKey({ columns: [table.courseId, table.lessonId] }),
    index().on(table.lessonId),
  ],
);
