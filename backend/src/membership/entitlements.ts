import type { Entitlement } from '@remanso/core/model/membership';
import { isMember } from '@remanso/core/rules/access';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { subscriptions } from './tables';

type Reader = Pick<Context, 'db' | 'now'>;

export const entitlementOf = async (
  { db, now }: Reader,
  userId: string,
): Promise<Entitlement> => {
  const [row] = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.expiresAt));
  const expiresAt = row?.expiresAt.toISOString() ?? null;
  const status = row?.status ?? 'none';
  const member = isMember({ status, expiresAt }, now().getTime());
  return {
    userId,
    status: row && !member ? 'expired' : status,
    plan: row?.plan ?? null,
    trialEndsAt: row?.trialEndsAt?.toISOString() ?? null,
    expiresAt,
    journalUnlocked: member && row?.plan === 'annual',
  };
};

export const hasMembership = async (
  reader: Reader,
  userId: string,
): Promise<boolean> =>
  isMember(await entitlementOf(reader, userId), reader.now().getTime());
