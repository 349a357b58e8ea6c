import { isMember } from '@remanso/core/rules/access';
import {
  useCheckoutMutation,
  type CheckoutRequest,
} from '../../services/membership/MembershipService';
import { entitlementReceived } from '../../store/account/accountSlice';
import { useDevice } from '../useDevice';
import { useAppDispatch } from '../useStore';
import { useWords } from '../useWords';

export interface CheckoutResult {
  kind: 'success' | 'info' | 'error';
  message: string;
}

interface Checkout {
  /** Defined while a purchase or restore is in progress. */
  activeRequest?: CheckoutRequest;
  /** Resolves with `undefined` if the user cancels. Never rejects. */
  startCheckout(request: CheckoutRequest): Promise<CheckoutResult | undefined>;
}

export const useCheckout = (): Checkout => {
  const { t, explain } = useWords();
  const { clock } = useDevice();
  const dispatch = useAppDispatch();
  const [sendRequest, { isLoading, originalArgs }] = useCheckoutMutation();

  const startCheckout: Checkout['startCheckout'] = async request => {
    const { data: outcome, error } = await sendRequest(request);
    if (!outcome) {
      return { kind: 'error', message: explain(error) };
    }
    switch (outcome.kind) {
      case 'cancelled':
        return undefined;
      case 'refused':
        return {
          kind: 'error',
          message: outcome.message || t(`membership.outcome.${outcome.reason}`),
        };
      case 'verified':
        dispatch(entitlementReceived(outcome.entitlement));
        return isMember(outcome.entitlement, clock.now())
          ? { kind: 'success', message: t('membership.outcome.success') }
          : { kind: 'info', message: t('membership.outcome.notFound') };
      default:
        return {
          kind: 'info',
          message: t(`membership.outcome.${outcome.kind}`),
        };
    }
  };

  return { activeRequest: isLoading ? originalArgs : undefined, startCheckout };
};
