import type { MembershipStatus } from '@remanso/core/model/membership';
import { min } from 'date-fns';
import type { Subscription } from './tables';

interface SubscriptionAccess {
  status: Exclude<MembershipStatus, 'none'>;
  expiresAt: Date;
}

export const isRefunded = (subscription: Subscription): boolean =>
  subscription.state === 'refunded' ||
  subscription.voidedPeriodId === subscription.periodId;

export const getSubscriptionAccess = (
  subscription: Subscription,
  now: Date,
): SubscriptionAccess => {
  const { state, endsAt, graceEndsAt, periodAsOf } = subscription;
  if (state === 'ended' || isRefunded(subscription)) {
    return { status: 'expired', expiresAt: min([endsAt, periodAsOf, now]) };
  }
  // A `graceEndsAt` before `endsAt` belongs to a previous billing period.
  const access: SubscriptionAccess =
    graceEndsAt && graceEndsAt >= endsAt
      ? { status: 'grace', expiresAt: graceEndsAt }
      : { status: state === 'trial' ? 'trial' : 'active', expiresAt: endsAt };
  return now < access.expiresAt ? access : { ...access, status: 'expired' };
};
