import { and, eq, sql } from 'drizzle-orm';
import { courseLessons } from '../catalog/tables';
import type { Database } from '../db/connect';
import { playbackProgress } from '../practice/tables';
import { deliveries, enrollments } from './tables';

const { lessonId } = courseLessons;
const { completedAt, updatedAt } = playbackProgress;

/**
 * How far an enrollment's lessons are, to be joined laterally to `enrollments`.
 * Progress is reached through deliveries, so an undelivered lesson has none.
 */
export const lessonStanding = (db: Database) =>
  db
    .select({
      completedIds: sql<string[]>`coalesce(
        array_agg(${lessonId} order by ${completedAt}, ${courseLessons.position})
          filter (where ${completedAt} is not null),
        '{}'
      )`.as('completed_ids'),
      allCompleted: sql`bool_and(${completedAt} is not null)`.as(
        'all_completed',
      ),
      lastCompletedAt: sql`max(${completedAt})`
        .mapWith(updatedAt)
        .as('last_completed_at'),
      activeAt: sql`greatest(max(${updatedAt}), ${enrollments.startedAt})`
        .mapWith(updatedAt)
        .as('active_at'),
    })
    .from(courseLessons)
    .leftJoin(
      deliveries,
      and(
        eq(deliveries.userId, enrollments.userId),
        eq(deliveries.contentId, lessonId),
      ),
    )
    .leftJoin(
      playbackProgress,
      and(
        eq(playbackProgress.userId, deliveries.userId),
        eq(playbackProgress.contentId, deliveries.contentId),
      ),
    )
    .where(eq(courseLessons.courseId, enrollments.courseId))
    .as('standing');
