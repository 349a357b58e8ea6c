import type { Plan } from '@remanso/core/model/membership';
import { findPlan, type Products } from '@remanso/core/model/products';
import type { PlanOffer, StoreOffer } from '../../types/billing';

const TRIAL_PERIODS = ['P7D', 'P1W'];

const isTrialOffer = ({ phases }: StoreOffer): boolean =>
  phases.length === 2 &&
  phases[0]?.priceMicros === 0 &&
  TRIAL_PERIODS.includes(phases[0].period);

const isBaseOffer = ({ phases }: StoreOffer): boolean => phases.length === 1;

/** Prefers the trial offer to the base price. The Paywall cannot state the terms of any other offer. */
export const findOffer = (
  plan: Plan,
  products: Products,
  offers: StoreOffer[],
): StoreOffer | undefined => {
  const planOffers = offers.filter(offer => findPlan(products, offer) === plan);
  return planOffers.find(isTrialOffer) ?? planOffers.find(isBaseOffer);
};

export const toPlanOffer = (plan: Plan, offer: StoreOffer): PlanOffer => {
  const { displayPrice, priceMicros } = offer.phases.at(-1)!;
  return { plan, displayPrice, priceMicros, hasTrial: isTrialOffer(offer) };
};
