import {
  CONTINUE_ROWS,
  type PlaybackProgress,
  type PracticeChanges,
} from '@remanso/core/model/practice';
import { continueRowOf, unfinishedIn } from '@remanso/core/rules/practice';
import { subDays } from 'date-fns/subDays';
import {
  and,
  between,
  desc,
  eq,
  gt,
  gte,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { findDayTotals, findSessions } from './sessions';
import {
  playbackProgress,
  practiceRevisions,
  practiceSessions,
  savedItems,
  weeklyGoals,
} from './tables';
import { toRecord } from './toRecord';

/** The chart's eight weeks, with room for any zone and a changed first day. */
const RECENT_DAYS = 60;
const FRESH_RECORDS = 200;
const PAGE_RECORDS = 1000;

const findRevision = async (db: Database, userId: string): Promise<number> => {
  const [account] = await db
    .select()
    .from(practiceRevisions)
    .where(eq(practiceRevisions.userId, userId));
  return account?.revision ?? 0;
};

/** The revision at which the changes after `cursor` fill a page, if they do. */
const findPageEnd = async (
  db: Database,
  userId: string,
  cursor: number,
): Promise<number | undefined> => {
  const revisionsIn = (table: typeof playbackProgress | typeof savedItems) =>
    db
      .select({ revision: table.revision })
      .from(table)
      .where(and(eq(table.userId, userId), gt(table.revision, cursor)));
  const [last] = await revisionsIn(playbackProgress)
    .unionAll(revisionsIn(savedItems))
    .orderBy(sql`revision`)
    .offset(PAGE_RECORDS - 1)
    .limit(1);
  return last?.revision;
};

/**
 * What changed after `cursor`, a page at a time. With no cursor, or one that a
 * restored backup has never reached, it is the recent records: all that the
 * first screens need.
 */
export const findChanges = async (
  { db, catalog, now }: Context,
  userId: string,
  cursor = Infinity,
): Promise<PracticeChanges> => {
  const revision = await findRevision(db, userId);
  const fresh = cursor > revision;
  const pageEnd =
    (cursor < revision && (await findPageEnd(db, userId, cursor))) || revision;
  const sessionsFrom = subDays(now(), RECENT_DAYS).toISOString().slice(0, 10);

  const wanted = (
    table: Record<'userId' | 'revision', PgColumn>,
    whenFresh?: SQL,
  ): SQL | undefined =>
    and(
      eq(table.userId, userId),
      fresh ? whenFresh : between(table.revision, cursor + 1, pageEnd),
    );
  const wantedSessions = wanted(
    practiceSessions,
    not(practiceSessions.deleted),
  );
  const limit = fresh ? FRESH_RECORDS : Number.MAX_SAFE_INTEGER;

  const [places, saves, goals, sessions, days] = await Promise.all([
    db
      .select()
      .from(playbackProgress)
      .where(wanted(playbackProgress))
      .orderBy(desc(playbackProgress.updatedAt))
      .limit(limit),
    db
      .select()
      .from(savedItems)
      .where(wanted(savedItems, eq(savedItems.saved, true)))
      .orderBy(desc(savedItems.updatedAt))
      .limit(limit),
    db.select().from(weeklyGoals).where(wanted(weeklyGoals)),
    findSessions(
      db,
      and(wantedSessions, gte(practiceSessions.localDate, sessionsFrom)),
    ),
    findDayTotals(db, userId, wantedSessions),
  ]);

  const progress = places.map((place): PlaybackProgress => {
    const card = catalog.card(place.contentId);
    return {
      ...toRecord(place),
      row: card ? continueRowOf(card) : 'practicing',
      completedAt: place.completedAt?.toISOString() ?? null,
    };
  });
  const cutShort = places.length === limit || saves.length === limit;
  const reached = cutShort ? 0 : pageEnd;

  return {
    progress,
    sessions,
    saves: saves.map(toRecord),
    goals: goals.map(toRecord),
    days,
    sessionsFrom,
    cards: CONTINUE_ROWS.flatMap(row => unfinishedIn(row, progress)).flatMap(
      ({ contentId }) => catalog.card(contentId) ?? [],
    ),
    fresh,
    cursor: reached,
    more: reached < revision,
    now: now().toISOString(),
  };
};
