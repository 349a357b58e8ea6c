import type { Enrollment } from '@remanso/core/model/learning';
import { and, desc, eq } from 'drizzle-orm';
import { contentItems } from '../catalog/tables';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { completeEnrollments } from './completion';
import { lessonStanding } from './lessons';
import { holdCourses, lockAccounts } from './locks';
import { enrollments } from './tables';

type NewEnrollment = Pick<
  typeof enrollments.$inferInsert,
  'userId' | 'courseId' | 'startedAt' | 'timeZone'
>;

/** Enrolls once, however often it is asked. Lessons already finished count. */
export const enroll = (db: Database, values: NewEnrollment): Promise<void> =>
  db.transaction(async tx => {
    const { userId, courseId } = values;
    await holdCourses(tx, eq(contentItems.id, courseId));
    await lockAccounts(tx, [userId]);
    await tx.insert(enrollments).values(values).onConflictDoNothing();
    await completeEnrollments(
      tx,
      and(eq(enrollments.userId, userId), eq(enrollments.courseId, courseId)),
    );
  });

/** An account's enrollments, or its one in a course, the latest taken first. */
export const listEnrollments = async (
  { db, catalog }: Context,
  userId: string,
  courseId?: string,
): Promise<Enrollment[]> => {
  const standing = lessonStanding(db);
  const rows = await db
    .select({
      id: enrollments.id,
      courseId: enrollments.courseId,
      completedLessonIds: standing.completedIds,
      startedAt: enrollments.startedAt,
      activeAt: standing.activeAt,
      completedAt: enrollments.completedAt,
    })
    .from(enrollments)
    .crossJoinLateral(standing)
    .where(
      and(
        eq(enrollments.userId, userId),
        courseId ? eq(enrollments.courseId, courseId) : undefined,
      ),
    )
    .orderBy(desc(standing.activeAt));

  return rows.flatMap(row => {
    // A course that an editor has moved to a future date shows nowhere.
    const course = catalog.card(row.courseId);
    return course
      ? {
          ...row,
          userId,
          course,
          status: row.completedAt ? 'completed' : 'enrolled',
          startedAt: row.startedAt.toISOString(),
          activeAt: row.activeAt.toISOString(),
          completedAt: row.completedAt?.toISOString() ?? null,
        }
      : [];
  });
};
