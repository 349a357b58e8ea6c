import { PLANS } from '@remanso/core/model/membership';
import type { AxiosInstance } from 'axios';
import { createBillingService } from '../../src/services/membership/BillingService';
import type {
  Billing,
  StoreModule,
  StorePurchase,
} from '../../src/types/billing';
import {
  LOCAL_STORE,
  type PurchaseResponse,
  type StoreAccount,
} from '../backend/localStoreModel';

const POLL_INTERVAL_MS = 3000;

const PRODUCTS = {
  monthly: { productId: 'monthly' },
  annual: { productId: 'annual' },
};
const TRIAL_PHASE = { priceMicros: 0, displayPrice: '$0.00', period: 'P1W' };
const RECURRING_PHASES = {
  monthly: { priceMicros: 12_990_000, displayPrice: '$12.99', period: 'P1M' },
  annual: { priceMicros: 89_990_000, displayPrice: '$89.99', period: 'P1Y' },
};

type ChangeEmitter = StoreModule['onPurchasesChanged'];

const toStorePurchase = (receipt: string): StorePurchase => ({
  id: LOCAL_STORE,
  receipt,
  isPending: false,
  isFinished: true,
});

const createLocalStoreModule = (
  http: AxiosInstance,
  onPurchasesChanged: ChangeEmitter,
): StoreModule => {
  const fetchStoreAccount = async (): Promise<StoreAccount> =>
    (await http.get('/dev/store')).data;

  return {
    onPurchasesChanged,
    async getOffers() {
      const { isTrialEligible } = await fetchStoreAccount();
      const trialPhases = isTrialEligible ? [TRIAL_PHASE] : [];
      return PLANS.map(plan => ({
        ...PRODUCTS[plan],
        phases: [...trialPhases, RECURRING_PHASES[plan]],
      }));
    },
    async getPurchases() {
      const { receipt } = await fetchStoreAccount();
      return receipt ? [toStorePurchase(receipt)] : [];
    },
    async purchaseProduct(plan) {
      const { data } = await http.post<PurchaseResponse>(
        '/dev/store/purchases',
        { plan },
      );
      if ('receipt' in data) {
        return toStorePurchase(data.receipt);
      }
      throw Object.assign(new Error(data.message), { code: data.kind });
    },
    finishPurchase: async () => {},
    syncPurchases: async () => {},
  };
};

// A simulator receives no events from the dev panel, so it polls the backend.
const pollForChanges: ChangeEmitter = listener => {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return { remove: () => clearInterval(timer) };
};

/** Runs the production `BillingService` on the dev backend's local store. */
export const createLocalBilling = (
  apiUrl: string,
  onPurchasesChanged: ChangeEmitter = pollForChanges,
): Billing => ({
  storeName: LOCAL_STORE,
  manageUrl: `${apiUrl}/dev/subscriptions`,
  createService: http =>
    createBillingService({
      http,
      storeName: LOCAL_STORE,
      products: PRODUCTS,
      storeModule: createLocalStoreModule(http, onPurchasesChanged),
    }),
});
