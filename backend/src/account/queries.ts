import type { Account, User } from '@remanso/core/model/account';
import type { ProfileChange } from '@remanso/core/validation/profile';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { Refusal } from '../http/Refusal';
import { getEntitlement } from '../membership/entitlements';
import { users } from './tables';

const toUser = (row: typeof users.$inferSelect | undefined): User => {
  if (!row) {
    throw new Refusal('unauthorized');
  }
  return {
    ...row,
    isTeacher: row.teacherStatus === 'verified',
    createdAt: row.createdAt.toISOString(),
  };
};

export const readUser = async (db: Database, userId: string): Promise<User> => {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  return toUser(row);
};

export const readAccount = async (
  context: Context,
  userId: string,
): Promise<Account> => {
  const [user, entitlement] = await Promise.all([
    readUser(context.db, userId),
    getEntitlement(context, userId),
  ]);
  return { user, entitlement };
};

export const findUser = async (
  db: Database,
  email: string,
): Promise<User | undefined> => {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row && toUser(row);
};

/** `firstProfile` fills a new account, and never changes a known one. */
export const findOrCreateUser = async (
  db: Database,
  email: string,
  firstProfile: ProfileChange = {},
): Promise<User> => {
  const [row] = await db
    .insert(users)
    .values({ email, ...firstProfile })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return toUser(row);
};

export const changeProfile = async (
  db: Database,
  userId: string,
  change: ProfileChange,
): Promise<void> => {
  await db
    .update(users)
    .set({ ...change, onboarded: true })
    .where(eq(users.id, userId));
};

export const setPhone = async (
  db: Database,
  userId: string,
  phone: string | null,
): Promise<void> => {
  await db.update(users).set({ phone }).where(eq(users.id, userId));
};
