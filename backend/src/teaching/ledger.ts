import type { CeuLedger } from '@remanso/core/model/teaching';
import { ceuTotals } from '@remanso/core/rules/ceu';
import { and, desc, eq, lte, not, sum } from 'drizzle-orm';
import { courseLessons } from '../catalog/tables';
import type { Database } from '../db/connect';
import { certificates } from '../learning/tables';
import { practiceSessions } from '../practice/tables';
import { ceuEntries } from './tables';

/** Maps each course entry's id to the seconds played in its lessons before it was earned. */
const readSecondsPlayed = async (
  db: Database,
  userId: string,
): Promise<Map<string, number>> => {
  const rows = await db
    .select({
      entryId: ceuEntries.id,
      seconds: sum(practiceSessions.secondsPlayed).mapWith(Number),
    })
    .from(practiceSessions)
    .innerJoin(
      courseLessons,
      eq(courseLessons.lessonId, practiceSessions.contentId),
    )
    .innerJoin(ceuEntries, eq(ceuEntries.refId, courseLessons.courseId))
    .where(
      and(
        eq(ceuEntries.userId, userId),
        eq(practiceSessions.userId, userId),
        not(practiceSessions.deleted),
        lte(practiceSessions.startedAt, ceuEntries.earnedAt),
      ),
    )
    .groupBy(ceuEntries.id);
  return new Map(rows.map(({ entryId, seconds }) => [entryId, seconds]));
};

export const readLedger = async (
  db: Database,
  userId: string,
): Promise<CeuLedger> => {
  const rows = await db
    .select({
      entry: ceuEntries,
      certificate: { id: certificates.id, serial: certificates.serial },
    })
    .from(ceuEntries)
    .leftJoin(
      certificates,
      and(
        eq(ceuEntries.source, 'course'),
        eq(certificates.userId, userId),
        eq(certificates.courseId, ceuEntries.refId),
      ),
    )
    .where(eq(ceuEntries.userId, userId))
    .orderBy(desc(ceuEntries.earnedAt));
  const secondsByEntryId = await readSecondsPlayed(db, userId);

  const items = rows.map(
    ({ entry: { titleEn, titleEs, ...entry }, certificate }) => ({
      ...entry,
      title: { en: titleEn, es: titleEs },
      earnedAt: entry.earnedAt.toISOString(),
      secondsPlayed:
        entry.source === 'course'
          ? (secondsByEntryId.get(entry.id) ?? 0)
          : null,
      certificate,
    }),
  );
  return { items, ...ceuTotals(items) };
};
