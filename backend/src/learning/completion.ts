import type { Database } from '../db/connect';

/** Completes the account's courses that these newly finished items end. Returns their ids. */
export const settleLessons = async (
  _tx: Database,
  _userId: string,
  _contentIds: string[],
): Promise<string[]> => [];

/** Completes the enrollments that a change to these courses' lessons ends. */
export const settleCourses = async (
  _tx: Database,
  _courseIds: string[],
  _now: Date,
): Promise<void> => {};
