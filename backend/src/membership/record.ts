import { compareAsc } from 'date-fns';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { enqueue } from '../jobs/enqueue';
import { findBuyer, findSubscription } from './queries';
import { nextReadAt } from './rereads';
import type { News, Period, Renewal } from './store';
import { subscriptions, type Subscription } from './tables';

const isLaterPeriod = (period: Period, known: Period): boolean =>
  (compareAsc(period.startedAt, known.startedAt) ||
    compareAsc(period.periodAsOf, known.periodAsOf)) >= 0;

const isLaterRenewal = (renewal: Renewal, known?: Subscription): boolean =>
  !known?.renewalAsOf || renewal.renewalAsOf >= known.renewalAsOf;

/** The period and the renewal each keep their latest news, so order and repeats do not matter. */
const merge = async (
  db: Database,
  store: string,
  { purchaseId, period, renewal, accountToken, replaces, resumes }: News,
  claimant?: string,
): Promise<typeof subscriptions.$inferInsert> => {
  const known = await findSubscription(db, store, purchaseId);
  const latest = known && !isLaterPeriod(period, known) ? known : period;
  const earlierId = replaces ?? resumes;
  const earlier = earlierId
    ? await findSubscription(db, store, earlierId)
    : undefined;
  const buyer = await findBuyer(db, accountToken);
  // Whoever paid for the latest period owns the purchase.
  const owner =
    latest === period ? (buyer ?? known?.userId) : (known?.userId ?? buyer);
  return {
    ...latest,
    ...(renewal && isLaterRenewal(renewal, known) && renewal),
    store,
    purchaseId,
    replaces: replaces ?? known?.replaces,
    userId: owner ?? earlier?.userId ?? claimant,
  };
};

/** Stores a store's news. A purchase that has no owner goes to `claimant`. */
export const recordNews = (
  { db, now, stores }: Pick<Context, 'db' | 'now' | 'stores'>,
  store: string,
  news: News,
  claimant?: string,
): Promise<Subscription> =>
  db.transaction(async tx => {
    // A row lock would not cover a purchase's first news.
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext(${news.purchaseId}))`,
    );
    const merged = await merge(tx, store, news, claimant);
    const [subscription] = await tx
      .insert(subscriptions)
      .values(merged)
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.purchaseId],
        set: merged,
      })
      .returning();
    const { id } = subscription!;

    const runAt = news.renewal ? nextReadAt(subscription!, now()) : now();
    if (runAt && stores.get(store)?.read) {
      await enqueue(tx, 'rereadPurchase', { id }, { runAt, key: `read:${id}` });
    }
    if (news.unacknowledged) {
      await enqueue(tx, 'acknowledgePurchase', { id }, { key: `ack:${id}` });
    }
    return subscription!;
  });
