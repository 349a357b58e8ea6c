import type { Entitlement, Plan } from '@remanso/core/model/membership';
import type { AxiosInstance } from 'axios';
import type { Spec } from '../native/specs/NativeStoreBilling';

export type {
  StoreOffer,
  StorePurchase,
} from '../native/specs/NativeStoreBilling';

export interface PlanOffer {
  plan: Plan;
  /** The recurring price, localised by the store. */
  displayPrice: string;
  priceMicros: number;
  /** Whether the store account is eligible for the free trial. */
  hasTrial: boolean;
}

export type BillingOutcome =
  | { kind: 'verified'; entitlement: Entitlement }
  | { kind: 'cancelled' }
  | { kind: 'pending' }
  /** `restore` found no purchase in the store account. */
  | { kind: 'notFound' }
  /** Paid, but the verify request failed. The purchase stays unfinished. */
  | { kind: 'unverified' }
  | {
      kind: 'refused';
      reason: 'owned' | 'unreachable' | 'declined' | 'failed';
      /** The store's user-facing message, if it provides one. */
      message?: string;
    };

/** `purchase` and `restore` resolve on a store error, and reject on a backend error. */
export interface BillingService {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  /** First verifies any store purchase that the backend may have missed. */
  currentEntitlement(): Promise<Entitlement>;
  /** Calls `listener` on changes made outside the app. Returns an unsubscribe function. */
  onPurchasesChanged(listener: () => void): () => void;
}

export interface Billing {
  /** Matches `Entitlement.store`. */
  storeName: string;
  manageUrl: string;
  /** `http` is the signed-in account's client. */
  createService(http: AxiosInstance): BillingService;
}

export type StoreModule = Omit<Spec, 'onPurchasesChanged'> & {
  onPurchasesChanged(listener: () => void): { remove(): void };
};
