import type { CeuLedger } from '@remanso/core/model/teaching';
import { ceuTotals } from '@remanso/core/rules/ceu';
import { and, desc, eq, lte, not, sql, sum } from 'drizzle-orm';
import { courseLessons } from '../catalog/tables';
import type { Database } from '../db/connect';
import { certificates } from '../learning/tables';
import { practiceSessions } from '../practice/tables';
import { ceuEntries } from './tables';

export const readLedger = async (
  db: Database,
  userId: string,
): Promise<CeuLedger> => {
  const played = db
    .select({ seconds: sum(practiceSessions.secondsPlayed) })
    .from(courseLessons)
    .innerJoin(
      practiceSessions,
      eq(practiceSessions.contentId, courseLessons.lessonId),
    )
    .where(
      and(
        eq(courseLessons.courseId, ceuEntries.refId),
        eq(practiceSessions.userId, userId),
        not(practiceSessions.deleted),
        lte(practiceSessions.startedAt, ceuEntries.earnedAt),
      ),
    );

  const rows = await db
    .select({
      entry: ceuEntries,
      secondsPlayed: sql<number>`coalesce(${played}, 0)::int`,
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

  const items = rows.map(
    ({
      entry: { titleEn, titleEs, ...entry },
      secondsPlayed,
      certificate,
    }) => ({
      ...entry,
      title: { en: titleEn, es: titleEs },
      earnedAt: entry.earnedAt.toISOString(),
      secondsPlayed: entry.source === 'course' ? secondsPlayed : null,
      certificate,
    }),
  );
  return { items, ...ceuTotals(items) };
};
