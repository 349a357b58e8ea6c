import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { findPlan, GOOGLE_PRODUCTS } from '@remanso/core/model/products';
import type { PurchaseSnapshot } from '../storeAdapter';

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

const GRACE_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';
// CANCELED only turns auto-renewal off: access continues until `expiryTime`.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  GRACE_STATE,
];
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

export const isUnpaid = ({ subscriptionState }: Purchase): boolean =>
  UNPAID_STATES.includes(subscriptionState!);

/** Returns `null` if the purchased base plan is not in `GOOGLE_PRODUCTS`. */
export const toGoogleSnapshot = (
  purchaseToken: string,
  purchase: Purchase,
  fetchedAt: Date,
): PurchaseSnapshot | null => {
  const { subscriptionState, outOfAppPurchaseContext } = purchase;
  // The line item of a deferred plan change has no `expiryTime` yet.
  const item = purchase.lineItems?.find(({ expiryTime }) => expiryTime);
  const plan = findPlan(GOOGLE_PRODUCTS, {
    productId: item?.productId,
    basePlanId: item?.offerDetails?.basePlanId,
  });
  if (!item || !plan) {
    return null;
  }
  const endsAt = new Date(item.expiryTime!);
  const isEntitled = ENTITLED_STATES.includes(subscriptionState!);
  const phase = item.offerPhase?.freeTrial ? 'trial' : 'active';
  const accountIdentifiers =
    purchase.externalAccountIdentifiers ??
    outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;

  return {
    purchaseId: purchaseToken,
    accountToken: accountIdentifiers?.obfuscatedExternalAccountId,
    replacedPurchaseId: purchase.linkedPurchaseToken,
    expiredPurchaseId: outOfAppPurchaseContext?.expiredPurchaseToken,
    needsAcknowledgement:
      isEntitled &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    period: {
      periodId: item.latestSuccessfulOrderId ?? purchase.startTime!,
      plan,
      state: isEntitled ? phase : 'ended',
      startedAt: new Date(purchase.startTime!),
      endsAt,
      periodAsOf: fetchedAt,
    },
    renewal: {
      willRenew: item.autoRenewingPlan?.autoRenewEnabled ?? false,
      graceEndsAt: subscriptionState === GRACE_STATE ? endsAt : null,
      renewalAsOf: fetchedAt,
    },
  };
};
