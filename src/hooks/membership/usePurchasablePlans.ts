import type { Plan } from '@remanso/core/model/membership';
import { getPurchasablePlans } from '@remanso/core/rules/plans';
import { useAccount, useIsMember } from '../useAccount';
import { useDevice } from '../useDevice';

export const usePurchasablePlans = (): Plan[] => {
  const { entitlement } = useAccount();
  const isMember = useIsMember();
  const { billing } = useDevice();
  return getPurchasablePlans(entitlement, isMember, billing.storeName);
};
