import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { MembershipStatus, Plan } from '@remanso/core/model/membership';
import { useEffect, useState } from 'react';
import { useAccountQuery } from '../../services/account/AccountService';
import type { CheckoutRequest } from '../../services/membership/MembershipService';
import { useAccount, useIsMember } from '../useAccount';
import { useToast } from '../useToast';
import { useWords } from '../useWords';
import { useCheckout, type CheckoutResult } from './useCheckout';
import { usePurchasablePlans } from './usePurchasablePlans';

type PaywallVariant = 'subscribe' | 'resubscribe' | 'upgrade';

interface Paywall {
  variant: PaywallVariant;
  purchasablePlans: Plan[];
  activeRequest?: CheckoutRequest;
  lastResult?: CheckoutResult;
  submitRequest(request: CheckoutRequest): Promise<void>;
}

const getVariant = (
  status: MembershipStatus,
  purchasablePlans: Plan[],
): PaywallVariant => {
  if (!purchasablePlans.includes('monthly')) {
    return 'upgrade';
  }
  return status === 'expired' ? 'resubscribe' : 'subscribe';
};

/** Navigates back after a successful checkout, or when the account becomes a member in the background. */
export const usePaywall = (): Paywall => {
  const { t } = useWords();
  const toast = useToast();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isMember = useIsMember();
  const { entitlement } = useAccount();
  const purchasablePlans = usePurchasablePlans();
  const { activeRequest, startCheckout } = useCheckout();
  const [lastResult, setLastResult] = useState<CheckoutResult>();
  // The cached entitlement may predate a renewal or an expiry.
  useAccountQuery(undefined, { refetchOnMountOrArgChange: true });

  const [wasNonMember, setWasNonMember] = useState(false);
  if (!isMember && !wasNonMember) {
    setWasNonMember(true);
  }
  const isComplete =
    isMember && (wasNonMember || lastResult?.kind === 'success');

  useEffect(() => {
    if (isComplete && isFocused) {
      toast.confirm(t('membership.outcome.success'));
      navigation.goBack();
    }
  }, [isComplete, isFocused, navigation, t, toast]);

  return {
    variant: getVariant(entitlement.status, purchasablePlans),
    purchasablePlans: isComplete ? [] : purchasablePlans,
    activeRequest,
    lastResult,
    async submitRequest(request) {
      if (!activeRequest) {
        setLastResult(undefined);
        setLastResult(await startCheckout(request));
      }
    },
  };
};
