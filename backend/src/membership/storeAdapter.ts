import { Refusal } from '../http/Refusal';
import type { Subscription } from './tables';

export type BillingPeriod = Pick<
  Subscription,
  'periodId' | 'plan' | 'state' | 'startedAt' | 'endsAt' | 'periodAsOf'
>;

export interface Renewal {
  willRenew: boolean;
  graceEndsAt: Date | null;
  renewalAsOf: Date;
}

/** The state of one purchase, as reported by its store at one time. */
export interface PurchaseSnapshot {
  purchaseId: string;
  period: BillingPeriod;
  /** Undefined when the source is a signed transaction without renewal info. */
  renewal?: Renewal;
  /** The `authId` of the purchasing account. */
  accountToken?: string | null;
  /** The purchase that this one supersedes after a plan change. */
  replacedPurchaseId?: string | null;
  /** The expired purchase that this one resubscribes to. */
  expiredPurchaseId?: string | null;
  needsAcknowledgement?: boolean;
}

/** A store's server API. A `null` result means "not a purchase of a Remanso plan". */
export interface StoreAdapter {
  verifyReceipt(
    receipt: string,
    now: Date,
  ): Promise<PurchaseSnapshot | 'unpaid' | null>;
  fetchPurchase?(
    purchaseId: string,
    now: Date,
  ): Promise<PurchaseSnapshot | null>;
  decodeNotification?(signedPayload: string): Promise<PurchaseSnapshot | null>;
  acknowledgePurchase?(purchaseId: string, now: Date): Promise<void>;
  /** Yields the `periodId` of each recent refund, one page per iteration. */
  listVoidedPeriodIds?(): AsyncIterable<string[]>;
}

/** Keeps only the HTTP status: the client's error contains the URL, and so a purchase token. */
export const throwStoreUnavailable = (error: { status?: number }): never => {
  throw new Refusal(
    'store_unavailable',
    error.status
      ? `The store API responded with HTTP ${error.status}.`
      : 'The store API request timed out or could not connect.',
  );
};
