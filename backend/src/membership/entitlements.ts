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

type QueryContext = Pick<Context, 'db' | 'now'>;

const successors = alias(subscriptions, 'successors');

// Runs on every gated request, so it is prepared once per pool or transaction.
const prepareSubscriptionsQuery = memoize((db: Database) =>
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
prepareSubscriptionsQuery.cache = new WeakMap();

/** Derives the entitlement from the subscription of `userId` with the latest `expiresAt`. */
export const getEntitlement = async (
  { db, now }: QueryContext,
  userId: string,
): Promise<Entitlement> => {
  const rows = await prepareSubscriptionsQuery(db).execute({ userId });
  const candidates = rows.map(row => ({
    ...row,
    ...getSubscriptionAccess(row, now()),
  }));
  const unexpired = candidates.filter(({ status }) => status !== 'expired');
  const latest = maxBy(candidates, 'expiresAt');
  return {
    userId,
    status: latest?.status ?? 'none',
    plan: latest?.plan ?? null,
    trialEndsAt:
      latest?.state === 'trial'
        ? addHours(latest.startedAt, TRIAL_DAYS * 24).toISOString()
        : null,
    expiresAt: latest?.expiresAt.toISOString() ?? null,
    journalUnlocked: unexpired.some(({ plan }) => plan === 'annual'),
    willRenew: !!latest?.willRenew && latest.status !== 'expired',
    store: latest?.store ?? null,
  };
};

export const hasMembership = async (
  context: QueryContext,
  userId: string,
): Promise<boolean> =>
  isMember(await getEntitlement(context, userId), context.now().getTime());
