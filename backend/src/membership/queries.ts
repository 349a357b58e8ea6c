import { uuid } from '@remanso/core/validation/fields';
import { and, eq } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../db/connect';
import { subscriptions, type Subscription } from './tables';

export const findSubscription = async (
  db: Database,
  store: string,
  purchaseId: string,
): Promise<Subscription | undefined> => {
  const [row] = await db
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.store, store),
        eq(subscriptions.purchaseId, purchaseId),
      ),
    );
  return row;
};

/** The account that a store's token names, unless it has been deleted. */
export const findBuyer = async (
  db: Database,
  accountToken?: string | null,
): Promise<string | undefined> => {
  if (!accountToken || !uuid().isValidSync(accountToken)) {
    return undefined;
  }
  const [buyer] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.authId, accountToken))
    .for('key share');
  return buyer?.id;
};
