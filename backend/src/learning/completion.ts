import {
  and,
  desc,
  eq,
  inArray,
  isNull,
  lte,
  sql,
  type SQL,
} from 'drizzle-orm';
import { chunk, map } from 'lodash-es';
import { users } from '../account/tables';
import { contentItems, courseLessons, teachers } from '../catalog/tables';
import { isAnyOf, upsertRows } from '../db/bulk';
import type { Database } from '../db/connect';
import { dateIn } from '../practice/admit';
import { practiceSessions } from '../practice/tables';
import { creditCourses } from '../teaching/credits';
import { lessonStanding } from './lessons';
import { holdCourses, lockAccounts } from './locks';
import { newSerial } from './serials';
import { certificates, enrollments } from './tables';

/** The open enrollments that have no lesson left, with what a certificate prints. */
const readEnded = (tx: Database, which: SQL | undefined) => {
  const standing = lessonStanding(tx);
  const zoneOfPractice = tx
    .select({ timeZone: practiceSessions.timeZone })
    .from(practiceSessions)
    .where(
      and(
        eq(practiceSessions.userId, enrollments.userId),
        lte(practiceSessions.startedAt, standing.lastCompletedAt),
      ),
    )
    .orderBy(desc(practiceSessions.startedAt))
    .limit(1);

  return tx
    .select({
      enrollment: enrollments,
      lastCompletedAt: standing.lastCompletedAt,
      timeZone: sql<string>`coalesce(${zoneOfPractice}, ${enrollments.timeZone})`,
      certified: contentItems.certificateEnabled,
      printed: {
        name: users.displayName,
        titleEn: contentItems.titleEn,
        titleEs: contentItems.titleEs,
        teacherName: teachers.name,
        ceuHours: contentItems.ceuHours,
      },
    })
    .from(enrollments)
    .crossJoinLateral(standing)
    .innerJoin(users, eq(users.id, enrollments.userId))
    .innerJoin(contentItems, eq(contentItems.id, enrollments.courseId))
    .leftJoin(teachers, eq(teachers.id, contentItems.teacherId))
    .where(
      and(
        which,
        isNull(enrollments.completedAt),
        eq(standing.allCompleted, true),
      ),
    );
};

/**
 * Completes those of the enrollments that have no lesson left, with their
 * certificates and CEU entries, as of `at` or else of each one's last lesson.
 * Returns the courses' ids.
 */
export const completeEnrollments = async (
  tx: Database,
  which: SQL | undefined,
  at?: Date,
): Promise<string[]> => {
  const ended = (await readEnded(tx, which)).map(row => {
    const completedAt = at ?? row.lastCompletedAt;
    const time = completedAt.toISOString();
    const enrollment = {
      ...row.enrollment,
      completedAt,
      completedOn: dateIn(row.timeZone, time) ?? time.slice(0, 10),
      ceuHours: row.printed.ceuHours,
    };
    return { ...row, enrollment };
  });
  if (ended.length === 0) {
    return [];
  }

  const completed = map(ended, 'enrollment');
  const issued = ended
    .filter(({ certified }) => certified)
    .map(({ enrollment, printed }) => ({
      ...printed,
      userId: enrollment.userId,
      courseId: enrollment.courseId,
      issuedAt: enrollment.completedAt,
      completedOn: enrollment.completedOn,
      serial: newSerial(),
    }));

  await lockAccounts(tx, map(completed, 'userId'));
  await upsertRows(tx, enrollments, completed);
  for (const some of chunk(issued, 1000)) {
    await tx.insert(certificates).values(some);
  }
  await creditCourses(tx, map(completed, 'userId'));
  return map(completed, 'courseId');
};

/** Completes the account's courses that these newly finished items end. Returns their ids. */
export const settleLessons = async (
  tx: Database,
  userId: string,
  contentIds: string[],
): Promise<string[]> => {
  const listing = tx
    .select({ id: courseLessons.courseId })
    .from(courseLessons)
    .where(isAnyOf(courseLessons.lessonId, contentIds));
  const courseIds = await holdCourses(tx, inArray(contentItems.id, listing));
  if (courseIds.length === 0) {
    return [];
  }
  await lockAccounts(tx, [userId]);
  return completeEnrollments(
    tx,
    and(
      eq(enrollments.userId, userId),
      isAnyOf(enrollments.courseId, courseIds),
    ),
  );
};

/** Completes the enrollments that a change to these courses' lessons ends. */
export const settleCourses = async (
  tx: Database,
  courseIds: string[],
  now: Date,
): Promise<void> => {
  await completeEnrollments(tx, isAnyOf(enrollments.courseId, courseIds), now);
};
