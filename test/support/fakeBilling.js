import { GOOGLE_PRODUCTS } from '@remanso/core/model/products';
import { createBillingService } from '../../src/services/membership/BillingService';

export const buildPhase = (euros, period) => ({
  priceMicros: euros * 1e6,
  displayPrice: `${euros},00 €`,
  period,
});

export const buildOffer = (basePlanId, offerName, phases) => ({
  productId: 'membership',
  basePlanId,
  offerToken: `${basePlanId}-${offerName}`,
  phases,
});

const MONTHLY_PHASE = buildPhase(10, 'P1M');
const ANNUAL_PHASE = buildPhase(80, 'P1Y');

export const BASE_OFFERS = [
  buildOffer('monthly', 'base', [MONTHLY_PHASE]),
  buildOffer('annual', 'base', [ANNUAL_PHASE]),
];
const TRIAL_OFFERS = [
  buildOffer('monthly', 'trial', [buildPhase(0, 'P1W'), MONTHLY_PHASE]),
  buildOffer('annual', 'trial', [buildPhase(0, 'P7D'), ANNUAL_PHASE]),
];

export const createStoreError = (code, message = '') =>
  Object.assign(new Error(message), { code });

/** An in-memory `StoreModule`. Tests read and set `offers`, `purchases` and `orders`. */
export const createFakeStoreModule = overrides => {
  const listeners = new Set();
  const storeModule = {
    offers: [...BASE_OFFERS, ...TRIAL_OFFERS],
    purchases: [],
    orders: [],
    createReceipt: () => `receipt-${storeModule.orders.length}`,
    emitPurchasesChanged: () => listeners.forEach(listener => listener()),

    getOffers: async () => storeModule.offers,
    getPurchases: async () => storeModule.purchases,
    syncPurchases: async () => {},
    async purchaseProduct(
      productId,
      accountToken,
      offerToken,
      replacedPurchaseId,
    ) {
      const order = { productId, accountToken, offerToken, replacedPurchaseId };
      storeModule.orders.push(order);
      const receipt = storeModule.createReceipt(order);
      const purchase = {
        id: receipt,
        receipt,
        isPending: false,
        isFinished: false,
      };
      storeModule.purchases = [purchase];
      return purchase;
    },
    async finishPurchase(purchaseId) {
      storeModule.purchases.find(({ id }) => id === purchaseId).isFinished =
        true;
    },
    onPurchasesChanged(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...overrides,
  };
  return storeModule;
};

/** `Device.billing`, running the production `BillingService` on `storeModule`. */
export const createFakeBilling = (storeModule = createFakeStoreModule()) => ({
  storeName: 'google',
  manageUrl: 'https://store.remanso.test/subscriptions',
  createService: http =>
    createBillingService({
      http,
      storeName: 'google',
      products: GOOGLE_PRODUCTS,
      storeModule,
    }),
});
