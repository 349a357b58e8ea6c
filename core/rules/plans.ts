import { GRANTED, type Entitlement, type Plan } from '../model/membership';

/** Returns, in display order, the plans that `storeName` can sell without double billing. */
export const getPurchasablePlans = (
  { store, plan }: Entitlement,
  isMember: boolean,
  storeName: string,
): Plan[] => {
  if (!isMember || store === GRANTED) {
    return ['annual', 'monthly'];
  }
  return store === storeName && plan === 'monthly' ? ['annual'] : [];
};

/** Rounds down, so the result never overstates the saving. */
export const getAnnualSavingPercent = (
  annualPrice: number,
  monthlyPrice: number,
): number =>
  Math.max(0, Math.floor(100 - (100 * annualPrice) / (12 * monthlyPrice)));
