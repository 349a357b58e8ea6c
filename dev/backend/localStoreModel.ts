import type { Entitlement } from '@remanso/core/model/membership';

export const LOCAL_STORE = 'local';

export const PURCHASE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'refused',
] as const;

export interface PurchaseOutcome {
  kind: (typeof PURCHASE_OUTCOMES)[number];
  /** The user-facing message of a `refused` outcome. */
  message?: string;
}

export type PurchaseResponse = { receipt: string } | PurchaseOutcome;

export interface StoreAccount {
  email: string;
  entitlement: Entitlement;
  isTrialEligible: boolean;
  /** The receipt of the unexpired subscription, if there is one. */
  receipt: string | null;
  /** Applies to the next purchase attempt only. */
  nextOutcome: PurchaseOutcome;
}
