import { subDays } from 'date-fns';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { enqueue } from '../jobs/enqueue';
import { saveSnapshot } from './snapshots';
import { subscriptions, type Subscription } from './tables';

export const MEMBERSHIP_CRON = [
  '20 3 * * * refreshRecentPurchases ?fill=1d',
  '40 * * * * applyRefunds ?max=3',
];

// 60 days after expiry, billing retry has ended and Google's purchase token is invalid.
const MAX_DAYS_SINCE_EXPIRY = 60;
const LOW_PRIORITY = 1;

export const createMembershipTasks = (context: Context): TaskList => {
  const { db, now, stores } = context;

  const loadSubscription = async (payload: unknown): Promise<Subscription> => {
    const [subscription] = await db
      .select()
      .from(subscriptions)
      .where(eq(subscriptions.id, (payload as { id: string }).id));
    return subscription!;
  };

  return {
    async refreshPurchase(payload) {
      const { store, purchaseId } = await loadSubscription(payload);
      const adapter = stores.get(store);
      const snapshot = await adapter?.fetchPurchase?.(purchaseId, now());
      if (snapshot) {
        await saveSnapshot(context, store, snapshot);
      }
    },

    async acknowledgePurchase(payload) {
      const { store, purchaseId } = await loadSubscription(payload);
      await stores.get(store)?.acknowledgePurchase?.(purchaseId, now());
    },

    /** Detects Google Play state changes and missed App Store notifications. */
    async refreshRecentPurchases() {
      const storeNames = [...stores.keys()].filter(
        storeName => stores.get(storeName)?.fetchPurchase,
      );
      const recentPurchases = await db
        .select({ id: subscriptions.id })
        .from(subscriptions)
        .where(
          and(
            inArray(subscriptions.store, storeNames),
            gt(subscriptions.endsAt, subDays(now(), MAX_DAYS_SINCE_EXPIRY)),
          ),
        );
      for (const { id } of recentPurchases) {
        await enqueue(
          db,
          'refreshPurchase',
          { id },
          { key: `daily-refresh:${id}`, priority: LOW_PRIORITY },
        );
      }
    },

    async applyRefunds() {
      for (const [storeName, adapter] of stores) {
        for await (const periodIds of adapter.listVoidedPeriodIds?.() ?? []) {
          await db
            .update(subscriptions)
            .set({ voidedPeriodId: subscriptions.periodId })
            .where(
              and(
                eq(subscriptions.store, storeName),
                inArray(subscriptions.periodId, periodIds),
              ),
            );
        }
      }
    },
  };
};
