import { GRANTED, type Entitlement } from '@remanso/core/model/membership';
import { useAccount, useIsMember } from '../useAccount';
import { useWords } from '../useWords';

interface MembershipSummary {
  title: string;
  description: string;
}

type RenewalState = 'grace' | 'trialRenews' | 'trialEnds' | 'renews' | 'ends';

const getRenewalState = ({ status, willRenew }: Entitlement): RenewalState => {
  if (status === 'grace') {
    return 'grace';
  }
  if (status === 'trial') {
    return willRenew ? 'trialRenews' : 'trialEnds';
  }
  return willRenew ? 'renews' : 'ends';
};

/** Returns the localised plan name, and its renewal, trial-end or expiry date. */
export const useMembershipSummary = (): MembershipSummary => {
  const { t, date } = useWords();
  const { entitlement } = useAccount();
  const isMember = useIsMember();
  const { plan, store, expiresAt } = entitlement;

  if (!plan || !expiresAt) {
    return {
      title: t('membership.status.none'),
      description: t('membership.statusDescription.none'),
    };
  }
  const planName = store === GRANTED ? GRANTED : plan;
  const state = isMember ? getRenewalState(entitlement) : 'expired';
  return {
    title: t(`membership.status.${isMember ? planName : 'expired'}`),
    description: t(`membership.statusDescription.${state}`, {
      date: date(expiresAt),
    }),
  };
};
