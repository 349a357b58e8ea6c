import { randomUUID } from 'node:crypto';
import {
  GRANTED,
  type Entitlement,
  type Plan,
} from '@remanso/core/model/membership';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { getEntitlement } from './entitlements';
import { subscriptions } from './tables';

interface Grant {
  plan: Plan;
  until: Date;
}

/** Takes the place of the account's earlier grant, so a past date ends one. */
export const grantMembership = (
  { db, now }: Pick<Context, 'db' | 'now'>,
  userId: string,
  { plan, until }: Grant,
): Promise<Entitlement> =>
  db.transaction(async tx => {
    const id = randomUUID();
    await tx
      .delete(subscriptions)
      .where(
        and(eq(subscriptions.userId, userId), eq(subscriptions.store, GRANTED)),
      );
    await tx.insert(subscriptions).values({
      store: GRANTED,
      purchaseId: id,
      userId,
      periodId: id,
      plan,
      state: 'active',
      startedAt: now(),
      endsAt: until,
      periodAsOf: now(),
      willRenew: false,
    });
    return getEntitlement({ db: tx, now }, userId);
  });
