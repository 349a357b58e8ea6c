import {
  AutoRenewStatus,
  OfferDiscountType,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { APPLE_PRODUCTS, findPlan } from '@remanso/core/model/products';
import type { BillingPeriod, PurchaseSnapshot, Renewal } from '../storeAdapter';

const getPeriodState = (
  { revocationDate, offerDiscountType }: JWSTransactionDecodedPayload,
  status?: Status,
): BillingPeriod['state'] => {
  if (revocationDate || status === Status.REVOKED) {
    return 'refunded';
  }
  if (status === Status.EXPIRED || status === Status.BILLING_RETRY) {
    return 'ended';
  }
  return offerDiscountType === OfferDiscountType.FREE_TRIAL
    ? 'trial'
    : 'active';
};

const toRenewal = (
  info: JWSRenewalInfoDecodedPayload,
  status?: Status,
): Renewal => ({
  willRenew: info.autoRenewStatus === AutoRenewStatus.ON,
  graceEndsAt:
    status === Status.BILLING_GRACE_PERIOD && info.gracePeriodExpiresDate
      ? new Date(info.gracePeriodExpiresDate)
      : null,
  renewalAsOf: new Date(info.signedDate!),
});

/** Returns `null` if `transaction.productId` is not in `APPLE_PRODUCTS`. */
export const toAppleSnapshot = (
  transaction: JWSTransactionDecodedPayload,
  renewalInfo?: JWSRenewalInfoDecodedPayload,
  status?: Status,
): PurchaseSnapshot | null => {
  const plan = findPlan(APPLE_PRODUCTS, transaction);
  if (!plan) {
    return null;
  }
  return {
    // Transaction ids are unique only within one environment.
    purchaseId: `${transaction.environment}:${transaction.originalTransactionId}`,
    accountToken: transaction.appAccountToken,
    period: {
      periodId: transaction.transactionId!,
      plan,
      state: getPeriodState(transaction, status),
      startedAt: new Date(transaction.purchaseDate!),
      endsAt: new Date(transaction.expiresDate!),
      periodAsOf: new Date(transaction.signedDate!),
    },
    renewal: renewalInfo && toRenewal(renewalInfo, status),
  };
};
