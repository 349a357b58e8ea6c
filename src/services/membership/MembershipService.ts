import type { LegalLinks, Plan } from '@remanso/core/model/membership';
import type {
  BillingOutcome,
  BillingService,
  PlanOffer,
} from '../../types/billing';
import { api } from '../api';
import type { Extra } from '../extra';
import { toRequestError, type RequestError } from '../http/RequestError';

/** The plan to purchase, or `restore`. */
export type CheckoutRequest = Plan | 'restore';

const callBillingService = async <Result>(
  extra: unknown,
  call: (billing: BillingService) => Promise<Result>,
): Promise<{ data: Result } | { error: RequestError }> => {
  const { device, http } = extra as Extra;
  try {
    return { data: await call(device.billing.createService(http)) };
  } catch (error) {
    return { error: toRequestError(error) };
  }
};

export const { useLegalLinksQuery, usePlanOffersQuery, useCheckoutMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      legalLinks: build.query<LegalLinks, void>({ query: () => '/legal' }),
      planOffers: build.query<PlanOffer[], void>({
        queryFn: (_argument, { extra }) =>
          callBillingService(extra, billing => billing.getPlans()),
        // Trial eligibility changes with the membership status.
        providesTags: ['Gated'],
      }),
      checkout: build.mutation<BillingOutcome, CheckoutRequest>({
        queryFn: (request, { extra }) =>
          callBillingService(extra, billing =>
            request === 'restore'
              ? billing.restore()
              : billing.purchase(request),
          ),
      }),
    }),
  });
