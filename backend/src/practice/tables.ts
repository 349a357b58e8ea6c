import { GOAL_METRICS, WEEK_STARTS } from '@remanso/core/model/goals';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { benefit, item } from '../catalog/tables';
import { moment } from '../db/columns';

export const goalMetric = pgEnum('goal_metric', GOAL_METRICS);
export const weekStart = pgEnum('week_start', WEEK_STARTS);

/** Counts an account's syncs. Its row lock makes them commit in that order. */
export const practiceRevisions = pgTable('practice_revisions', {
  userId: owner().primaryKey(),
  revision: integer().notNull(),
});

const synced = () => ({
  userId: owner(),
  /** The sync that last brought this record. */
  revision: integer().notNull(),
  updatedAt: moment().notNull(),
});

export const playbackProgress = pgTable(
  'playback_progress',
  {
    ...synced(),
    contentId: item(),
    positionSec: integer().notNull(),
    percent: doublePrecision().notNull(),
    completedAt: moment(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.contentId] }),
    index().on(table.userId, table.revision),
    check('playback_progress_percent', sql`${table.percent} between 0 and 100`),
  ],
);

export const practiceSessions = pgTable(
  'practice_sessions',
  {
    ...synced(),
    id: text().notNull(),
    contentId: item(),
    startedAt: moment().notNull(),
    timeZone: text().notNull(),
    localDate: date().notNull(),
    secondsPlayed: integer().notNull(),
    minutes: numeric({ precision: 5, scale: 1, mode: 'number' }).notNull(),
    benefits: benefit().array().notNull(),
    /** A deleted session keeps its row, so that no resend brings it back. */
    deleted: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
    index().on(table.userId, table.localDate),
    check('practice_sessions_seconds', sql`${table.secondsPlayed} >= 0`),
  ],
);

export const savedItems = pgTable(
  'saved_items',
  { ...synced(), contentId: item(), saved: boolean().notNull() },
  table => [
    primaryKey({ columns: [table.userId, table.contentId] }),
    index().on(table.userId, table.revision),
  ],
);

export const weeklyGoals = pgTable(
  'weekly_goals',
  {
    ...synced(),
    setOn: date().notNull(),
    metric: goalMetric().notNull(),
    target: integer().notNull(),
    weekStartsOn: weekStart().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.setOn] }),
    check('weekly_goals_target', sql`${table.target} > 0`),
  ],
);
