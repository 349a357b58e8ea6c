import { compareAsc } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { enqueue } from '../jobs/enqueue';
import { findBuyer, findSubscription } from './queries';
import { getNextRefreshTime } from './refreshSchedule';
import type { BillingPeriod, PurchaseSnapshot, Renewal } from './storeAdapter';
import { subscriptions, type Subscription } from './tables';

const isLatestPeriod = (
  period: BillingPeriod,
  stored?: Subscription,
): boolean => {
  if (!stored) {
    return true;
  }
  const order =
    compareAsc(period.startedAt, stored.startedAt) ||
    compareAsc(period.periodAsOf, stored.periodAsOf);
  return order >= 0;
};

const isLatestRenewal = (renewal: Renewal, stored?: Subscription): boolean =>
  !stored?.renewalAsOf || renewal.renewalAsOf >= stored.renewalAsOf;

/** The period and the renewal are each last-write-wins, so merging is idempotent and order-independent. */
const mergeSnapshot = async (
  db: Database,
  store: string,
  snapshot: PurchaseSnapshot,
  claimantId?: string,
): Promise<typeof subscriptions.$inferInsert> => {
  const { purchaseId, period, renewal, replacedPurchaseId } = snapshot;
  const stored = await findSubscription(db, store, purchaseId);
  const predecessorId = replacedPurchaseId ?? snapshot.expiredPurchaseId;
  const predecessor = predecessorId
    ? await findSubscription(db, store, predecessorId)
    : undefined;
  const buyerId = await findBuyer(db, snapshot.accountToken);
  const isLatest = isLatestPeriod(period, stored);
  // The buyer of the latest billing period owns the purchase.
  const ownerId = isLatest
    ? (buyerId ?? stored?.userId)
    : (stored?.userId ?? buyerId);
  return {
    ...(stored && !isLatest ? stored : period),
    ...(renewal && isLatestRenewal(renewal, stored) && renewal),
    store,
    purchaseId,
    replaces: replacedPurchaseId ?? stored?.replaces,
    userId: ownerId ?? predecessor?.userId ?? claimantId,
  };
};

/** Upserts `snapshot` and schedules its jobs. An unowned purchase is assigned to `claimantId`. */
export const saveSnapshot = (
  { db, now, stores }: Pick<Context, 'db' | 'now' | 'stores'>,
  store: string,
  snapshot: PurchaseSnapshot,
  claimantId?: string,
): Promise<Subscription> =>
  db.transaction(async tx => {
    // An advisory lock also covers the first insert, when there is no row to lock.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext(${snapshot.purchaseId}))`,
    );
    const merged = await mergeSnapshot(tx, store, snapshot, claimantId);
    const [subscription] = await tx
      .insert(subscriptions)
      .values(merged)
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.purchaseId],
        set: merged,
      })
      .returning();
    const { id } = subscription!;

    const runAt = snapshot.renewal
      ? getNextRefreshTime(subscription!, now())
      : now();
    if (runAt && stores.get(store)?.fetchPurchase) {
      const key = `refresh:${id}`;
      await enqueue(tx, 'refreshPurchase', { id }, { runAt, key });
    }
    if (snapshot.needsAcknowledgement) {
      const key = `acknowledge:${id}`;
      await enqueue(tx, 'acknowledgePurchase', { id }, { key });
    }
    return subscription!;
  });
