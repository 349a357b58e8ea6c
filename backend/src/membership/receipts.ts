import type { Receipt } from '@remanso/core/validation/membership';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { saveSnapshot } from './snapshots';
import { isRefunded } from './subscriptionAccess';

/** A verified purchase is saved even if it is refunded or not owned by `userId`. */
export const claimReceipt = async (
  context: Context,
  userId: string,
  { store, receipt }: Receipt,
): Promise<void> => {
  const adapter = context.stores.get(store);
  if (!adapter) {
    throw new Refusal('receipt_invalid', `store "${store}" is not configured.`);
  }
  const snapshot = await adapter.verifyReceipt(receipt, context.now());
  if (!snapshot) {
    throw new Refusal('receipt_invalid');
  }
  if (snapshot === 'unpaid') {
    return;
  }
  const subscription = await saveSnapshot(context, store, snapshot, userId);
  if (isRefunded(subscription)) {
    throw new Refusal('purchase_refunded');
  }
  if (subscription.userId !== userId) {
    throw new Refusal('purchase_claimed');
  }
};
