import type { MembershipStatus } from '@remanso/core/model/membership';
import { min } from 'date-fns';
import type { Subscription } from './tables';

export interface Standing {
  status: Exclude<MembershipStatus, 'none'>;
  expiresAt: Date;
}

export const isRefunded = (subscription: Subscription): boolean =>
  subscription.state === 'refunded' ||
  subscription.voidedPeriodId === subscription.periodId;

export const standingOf = (subscription: Subscription, now: Date): Standing => {
  const { state, endsAt, graceEndsAt, periodAsOf } = subscription;
  if (state === 'ended' || isRefunded(subscription)) {
    return { status: 'expired', expiresAt: min([endsAt, periodAsOf, now]) };
  }
  // A grace that ends before the period does was granted for an earlier one.
  const standing: Standing =
    graceEndsAt && graceEndsAt >= endsAt
      ? { status: 'grace', expiresAt: graceEndsAt }
      : { status: state === 'trial' ? 'trial' : 'active', expiresAt: endsAt };
  return now < standing.expiresAt
    ? standing
    : { ...standing, status: 'expired' };
};
