export const PLANS = ['monthly', 'annual'] as const;
export type Plan = (typeof PLANS)[number];

export const MEMBERSHIP_STATUSES = [
  'none',
  'trial',
  'active',
  'grace',
  'expired',
] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export interface Entitlement {
  userId: string;
  status: MembershipStatus;
  plan: Plan | null;
  trialEndsAt: string | null;
  /** When access ends: in grace, the end of the store's grace period. */
  expiresAt: string | null;
  journalUnlocked: boolean;
}
