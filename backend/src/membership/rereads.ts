import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { standingOf } from './standing';
import type { Subscription } from './tables';

const LEAD_MS = 10 * millisecondsInMinute;

/**
 * When to ask the store again: shortly before the expiry, at it, and then at
 * doubling intervals for a day. After that the daily sweep is enough.
 */
export const nextReadAt = (
  subscription: Subscription,
  now: Date,
): Date | null => {
  const expiry = standingOf(subscription, now).expiresAt.getTime();
  const overdueMs = now.getTime() - expiry;
  if (overdueMs < 0) {
    return new Date(overdueMs < -LEAD_MS ? expiry - LEAD_MS : expiry);
  }
  const awaitsPayment = subscription.willRenew && subscription.endsAt <= now;
  return awaitsPayment && overdueMs < millisecondsInDay
    ? new Date(now.getTime() + Math.max(overdueMs, millisecondsInMinute))
    : null;
};
