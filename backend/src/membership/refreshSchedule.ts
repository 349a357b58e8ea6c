import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getSubscriptionAccess } from './subscriptionAccess';
import type { Subscription } from './tables';

const LEAD_TIME_MS = 10 * millisecondsInMinute;

/**
 * Returns when to fetch the purchase again: `LEAD_TIME_MS` before expiry, at
 * expiry, then with exponential backoff for one day. `null` leaves it to the
 * daily refresh.
 */
export const getNextRefreshTime = (
  subscription: Subscription,
  now: Date,
): Date | null => {
  const { expiresAt } = getSubscriptionAccess(subscription, now);
  const overdueMs = now.getTime() - expiresAt.getTime();
  if (overdueMs < -LEAD_TIME_MS) {
    return new Date(expiresAt.getTime() - LEAD_TIME_MS);
  }
  if (overdueMs < 0) {
    return expiresAt;
  }
  const isRenewalDue = subscription.willRenew && subscription.endsAt <= now;
  return isRenewalDue && overdueMs < millisecondsInDay
    ? new Date(now.getTime() + Math.max(overdueMs, millisecondsInMinute))
    : null;
};
