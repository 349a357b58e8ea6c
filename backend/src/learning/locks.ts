import type { SQL } from 'drizzle-orm';
import { map } from 'lodash-es';
import { users } from '../account/tables';
import { contentItems } from '../catalog/tables';
import { isAnyOf } from '../db/bulk';
import type { Database } from '../db/connect';

/**
 * Makes an account's completions, enrollments and verification take turns.
 * Otherwise two at once could each miss the other, and neither end the course.
 */
export const lockAccounts = async (
  tx: Database,
  userIds: string[],
): Promise<void> => {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(isAnyOf(users.id, userIds))
    .for('no key update');
};

/** Waits for an editor's change to these courses, and holds off the next. Returns their ids. */
export const holdCourses = async (
  tx: Database,
  which: SQL,
): Promise<string[]> =>
  map(
    await tx
      .select({ id: contentItems.id })
      .from(contentItems)
      .where(which)
      .for('share'),
    'id',
  );
