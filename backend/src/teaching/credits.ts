import type { Attendance } from '@remanso/core/validation/teaching';
import { and, eq, gt, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import { contentItems } from '../catalog/tables';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/connect';
import { Refusal } from '../http/Refusal';
import { enrollments } from '../learning/tables';
import { ceuEntries, trainings } from './tables';

const isVerified = eq(users.teacherStatus, 'verified');

/** Gives the verified teachers among these accounts the entries that their finished courses lack. */
export const creditCourses = async (
  tx: Database,
  userIds: string[],
): Promise<void> => {
  const earned = tx
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      userId: enrollments.userId,
      source: sql`'course'`.as('source'),
      refId: enrollments.courseId,
      titleEn: contentItems.titleEn,
      titleEs: contentItems.titleEs,
      category: contentItems.ceuCategory,
      hours: enrollments.ceuHours,
      earnedAt: enrollments.completedAt,
      earnedOn: enrollments.completedOn,
    })
    .from(enrollments)
    .innerJoin(users, eq(users.id, enrollments.userId))
    .innerJoin(contentItems, eq(contentItems.id, enrollments.courseId))
    .where(
      and(isAnyOf(users.id, userIds), isVerified, gt(enrollments.ceuHours, 0)),
    );
  await tx.insert(ceuEntries).select(earned).onConflictDoNothing();
};

/** Records a teacher's hours at a training. Recording them again corrects the entry. */
export const creditTraining = async (
  db: Database,
  trainingId: string,
  { email, hours, earnedOn }: Attendance,
  now: Date,
): Promise<typeof ceuEntries.$inferSelect> => {
  const [training] = await db
    .select()
    .from(trainings)
    .where(eq(trainings.id, trainingId));
  if (!training) {
    throw new Refusal('not_found', `No training has the id ${trainingId}.`);
  }
  if (!hours && !training.ceuHours) {
    throw new Refusal(
      'invalid_input',
      'hours is required, since the training has none of its own',
    );
  }
  const [teacher] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email), isVerified));
  if (!teacher) {
    throw new Refusal('not_a_teacher');
  }

  const earnedAt = earnedOn ? new Date(earnedOn) : now;
  const credit = {
    titleEn: training.titleEn,
    titleEs: training.titleEs,
    category: training.ceuCategory,
    hours: hours ?? training.ceuHours,
    earnedAt,
    earnedOn: earnedAt.toISOString().slice(0, 10),
  };
  const [entry] = await db
    .insert(ceuEntries)
    .values({
      ...credit,
      userId: teacher.id,
      source: 'training',
      refId: trainingId,
    })
    .onConflictDoUpdate({
      target: [ceuEntries.userId, ceuEntries.source, ceuEntries.refId],
      set: credit,
    })
    .returning();
  return entry!;
};
