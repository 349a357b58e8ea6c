import type { LoggedChange } from '@remanso/core/model/publishing';
import { desc, eq, lt } from 'drizzle-orm';
import { chunk } from 'lodash-es';
import { users } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { editorChanges } from './tables';

const PAGE_SIZE = 100;

type LogEntry = Omit<typeof editorChanges.$inferInsert, 'at'>;

export const logChanges = async (
  tx: Database,
  at: Date,
  entries: LogEntry[],
): Promise<void> => {
  for (const some of chunk(entries, 500)) {
    await tx
      .insert(editorChanges)
      .values(some.map(entry => ({ ...entry, at })));
  }
};

/** Runs `applyChange` and inserts `entry` into the change log, in one transaction. */
export const withChangeLog = <T>(
  { db, now }: Context,
  entry: LogEntry,
  applyChange: (tx: Database) => Promise<T>,
): Promise<T> =>
  db.transaction(async tx => {
    const result = await applyChange(tx);
    await logChanges(tx, now(), [entry]);
    return result;
  });

/** Like `withChangeLog`, but the entry references the result's `userId` and is deleted with that account. */
export const withMemberChangeLog = <T extends { userId: string }>(
  { db, now }: Context,
  entry: LogEntry,
  applyChange: (tx: Database) => Promise<T>,
): Promise<T> =>
  db.transaction(async tx => {
    const result = await applyChange(tx);
    await logChanges(tx, now(), [{ ...entry, userId: result.userId }]);
    return result;
  });

/** A page of the log, newest first. */
export const readChangeLog = async (
  db: Database,
  before?: number,
): Promise<LoggedChange[]> => {
  const { id, at, action, subject, fields } = editorChanges;
  const rows = await db
    .select({ id, at, action, subject, fields, member: users.email })
    .from(editorChanges)
    .leftJoin(users, eq(users.id, editorChanges.userId))
    .where(before ? lt(id, before) : undefined)
    .orderBy(desc(id))
    .limit(PAGE_SIZE);
  return rows.map(row => ({ ...row, at: row.at.toISOString() }));
};
