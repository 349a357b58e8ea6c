import { TRIAL_DAYS, type Entitlement } from '@remanso/core/model/membership';
import { isMember } from '@remanso/core/rules/access';
import { addHours } from 'date-fns';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { maxBy, memoize } from 'lodash-es';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { getSubscriptionAccess } from './subscriptionAccess';
import { subscriptions } from './tables';

type Reader = Pick<Context, 'db' | 'now'>;

const successors = alias(subscriptions, 'successors');

// Every gated request asks this, so it is built once for each pool or transaction.
const subscriptionsQuery = memoize((db: Database) =>
  db
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.userId, sql.placeholder('userId')),
        notExists(
          db
            .select({ id: successors.id })
            .from(successors)
            .where(eq(successors.replaces, subscriptions.purchaseId)),
        ),
      ),
    )
    .prepare('subscriptions_of_user'),
);
subscriptionsQuery.cache = new WeakMap();

/** Of several subscriptions, the one that lasts longest speaks for the account. */
export const entitlementOf = async (
  { db, now }: Reader,
  userId: string,
): Promise<Entitlement> => {
  const rows = await subscriptionsQuery(db).execute({ userId });
  const all = rows.map(row => ({
    ...row,
    ...getSubscriptionAccess(row, now()),
  }));
  const live = all.filter(({ status }) => status !== 'expired');
  const longest = maxBy(all, 'expiresAt');
  return {
    userId,
    status: longest?.status ?? 'none',
    plan: longest?.plan ?? null,
    trialEndsAt:
      longest?.state === 'trial'
        ? addHours(longest.startedAt, TRIAL_DAYS * 24).toISOString()
        : null,
    expiresAt: longest?.expiresAt.toISOString() ?? null,
    journalUnlocked: live.some(({ plan }) => plan === 'annual'),
    willRenew: !!longest?.willRenew && longest.status !== 'expired',
    store: longest?.store ?? null,
  };
};

export const hasMembership = async (
  reader: Reader,
  userId: string,
): Promise<boolean> =>
  isMember(await entitlementOf(reader, userId), reader.now().getTime());
