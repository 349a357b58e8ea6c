import type { DayTotals, LocalDate } from '@remanso/core/model/goals';
import type {
  PracticeSession,
  SessionPage,
} from '@remanso/core/model/practice';
import {
  and,
  desc,
  eq,
  gte,
  inArray,
  lt,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../db/connect';
import { practiceSessions as sessions } from './tables';
import { toRecord } from './toRecord';

const PAGE_SIZE = 50;

export const findSessions = async (
  db: Database,
  which: SQL | undefined,
): Promise<PracticeSession[]> => {
  const rows = await db
    .select()
    .from(sessions)
    .where(which)
    .orderBy(desc(sessions.startedAt));
  return rows.map(row => ({
    ...toRecord(row),
    startedAt: row.startedAt.toISOString(),
  }));
};

/** The totals of each day that has one of these sessions. */
export const findDayTotals = async (
  db: Database,
  userId: string,
  which: SQL | undefined,
): Promise<DayTotals> => {
  const kept = sql`filter (where not ${sessions.deleted})`;
  const days = await db
    .select({
      date: sessions.localDate,
      count: sql`count(*) ${kept}`.mapWith(Number),
      minutes: sql`coalesce(sum(${sessions.minutes}) ${kept}, 0)`.mapWith(
        Number,
      ),
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        inArray(
          sessions.localDate,
          db.select({ date: sessions.localDate }).from(sessions).where(which),
        ),
      ),
    )
    .groupBy(sessions.localDate)
    .orderBy(sessions.localDate);
  return Object.fromEntries(
    days.map(({ date, count, minutes }) => [date, [count, minutes]]),
  );
};

/** A page holds whole days, so that a date is all the cursor it needs. */
export const findSessionsBefore = async (
  db: Database,
  userId: string,
  before: LocalDate,
): Promise<SessionPage> => {
  const earlier = and(
    eq(sessions.userId, userId),
    lt(sessions.localDate, before),
    not(sessions.deleted),
  );
  const [last] = await db
    .select({ date: sessions.localDate })
    .from(sessions)
    .where(earlier)
    .orderBy(desc(sessions.localDate))
    .offset(PAGE_SIZE - 1)
    .limit(1);
  return {
    items: await findSessions(
      db,
      and(earlier, last && gte(sessions.localDate, last.date)),
    ),
    next: last?.date ?? null,
  };
};
