import type { Subscription } from './tables';

export type Period = Pick<
  Subscription,
  'periodId' | 'plan' | 'state' | 'startedAt' | 'endsAt' | 'periodAsOf'
>;

export interface Renewal {
  willRenew: boolean;
  graceEndsAt: Date | null;
  renewalAsOf: Date;
}

/** What a store said about one purchase, at one time. */
export interface News {
  purchaseId: string;
  period: Period;
  /** Absent when only a receipt was seen, which says nothing of renewal. */
  renewal?: Renewal;
  /** The `authId` of the account that bought it. */
  accountToken?: string | null;
  /** A purchase that this one ends. */
  replaces?: string | null;
  /** A lapsed purchase that this one takes up again. */
  resumes?: string | null;
  unacknowledged?: boolean;
}

/** A store's server side. Null means that it has nothing to record. */
export interface Store {
  /** Refuses a receipt that the store does not vouch for. */
  verify(receipt: string, now: Date): Promise<News | null>;
  read?(purchaseId: string, now: Date): Promise<News | null>;
  readNotification?(signedPayload: string): Promise<News | null>;
  acknowledge?(purchaseId: string): Promise<void>;
  /** The ids of the periods that were lately refunded, a page at a time. */
  voidedPeriods?(): AsyncIterable<string[]>;
}
