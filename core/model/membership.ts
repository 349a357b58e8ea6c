export const PLANS = ['monthly', 'annual'] as const;
export type Plan = (typeof PLANS)[number];

export const TRIAL_DAYS = 7;

export const MEMBERSHIP_STATUSES = [
  'none',
  'trial',
  'active',
  'grace',
  'expired',
] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

/** Stands for the store in a membership that the operator gave. */
export const GRANTED = 'granted';

export interface Entitlement {
  userId: string;
  status: MembershipStatus;
  plan: Plan | null;
  trialEndsAt: string | null;
  /** When access ends: in grace, the end of the store's grace period. */
  expiresAt: string | null;
  journalUnlocked: boolean;
  willRenew: boolean;
  /** The name of the store that bills it, or `GRANTED`. */
  store: string | null;
}

/** The operator's pages. Both are set wherever a store is. */
export interface LegalLinks {
  termsUrl: string | null;
  privacyUrl: string | null;
}
