import type { ErrorCode } from '@remanso/core/errors/codes';
import type { Account } from '@remanso/core/model/account';
import { PLANS, type Plan } from '@remanso/core/model/membership';
import type { Products } from '@remanso/core/model/products';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import type {
  BillingOutcome,
  BillingService,
  StoreOffer,
  StorePurchase,
} from '../../types/billing';
import { findOffer, toPlanOffer } from './offers';
import {
  createPurchaseVerifier,
  hasErrorCode,
  type VerifierOptions,
} from './purchaseVerifier';
import { handleStoreError, withStoreTimeout } from './storeErrors';

const VOID_PURCHASE_CODES: ErrorCode[] = [
  'receipt_invalid',
  'purchase_refunded',
];

interface BillingOptions extends VerifierOptions {
  products: Products;
}

export const createBillingService = (
  options: BillingOptions,
): BillingService => {
  const { http, storeName, storeModule, products } = options;
  const { verifyPurchase, verifyPurchases } = createPurchaseVerifier(options);
  const productIds = uniq(PLANS.map(plan => products[plan].productId));

  const fetchAccount = async (): Promise<Account> =>
    (await http.get('/me')).data;

  const getOffers = (): Promise<StoreOffer[]> =>
    withStoreTimeout(storeModule.getOffers(productIds));

  const getPurchases = async (): Promise<
    Record<'paid' | 'pending', StorePurchase[]>
  > => {
    const purchases = await withStoreTimeout(storeModule.getPurchases());
    const [pending, paid] = partition(purchases, 'isPending');
    return { pending, paid };
  };

  const verifyNewPurchase = async (
    purchase: StorePurchase,
  ): Promise<BillingOutcome> => {
    try {
      return { kind: 'verified', entitlement: await verifyPurchase(purchase) };
    } catch (error) {
      if (hasErrorCode(error, [...VOID_PURCHASE_CODES, 'purchase_claimed'])) {
        throw error;
      }
      return { kind: 'unverified' };
    }
  };

  const purchasePlan = async (plan: Plan): Promise<BillingOutcome> => {
    const offer = findOffer(plan, products, await getOffers());
    if (!offer) {
      return { kind: 'refused', reason: 'failed' };
    }
    // Verifying existing purchases first prevents a charge while the backend is
    // unreachable, or for a subscription that another account owns.
    const { paid } = await getPurchases();
    const errors = await verifyPurchases(paid);
    const blockingError = errors.find(
      error => !hasErrorCode(error, VOID_PURCHASE_CODES),
    );
    if (blockingError) {
      throw blockingError;
    }
    const { user, entitlement } = await fetchAccount();
    const isPlanChange =
      entitlement.store === storeName && entitlement.plan !== plan;
    if (entitlement.willRenew && !isPlanChange) {
      return { kind: 'verified', entitlement };
    }

    const purchase = await storeModule.purchaseProduct(
      offer.productId,
      user.authId,
      offer.offerToken ?? null,
      paid[0]?.id ?? null,
    );
    return purchase.isPending
      ? { kind: 'pending' }
      : verifyNewPurchase(purchase);
  };

  const restorePurchases = async (): Promise<BillingOutcome> => {
    await storeModule.syncPurchases();
    const { paid, pending } = await getPurchases();
    if (paid.length === 0 && pending.length > 0) {
      return { kind: 'pending' };
    }
    if (paid.length === 0) {
      return { kind: 'notFound' };
    }
    const errors = await verifyPurchases(paid);
    if (errors.length === paid.length) {
      throw errors[0];
    }
    const { entitlement } = await fetchAccount();
    return { kind: 'verified', entitlement };
  };

  return {
    async getPlans() {
      const offers = await getOffers();
      return PLANS.flatMap(plan => {
        const offer = findOffer(plan, products, offers);
        return offer ? [toPlanOffer(plan, offer)] : [];
      });
    },
    purchase: plan => purchasePlan(plan).catch(handleStoreError),
    restore: () => restorePurchases().catch(handleStoreError),
    async currentEntitlement() {
      // The query fails on a phone without a store account, which a member may use.
      const { paid } = await getPurchases().catch(() => ({ paid: [] }));
      const { entitlement } = await fetchAccount();
      // Google Play creates no unfinished purchase when a failed payment recovers.
      const mayHaveRecovered =
        entitlement.store === storeName &&
        ['grace', 'expired'].includes(entitlement.status);
      const unverified = paid.filter(
        purchase => mayHaveRecovered || !purchase.isFinished,
      );
      if (unverified.length === 0) {
        return entitlement;
      }
      await verifyPurchases(unverified);
      return (await fetchAccount()).entitlement;
    },
    onPurchasesChanged(listener) {
      const subscription = storeModule.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
};
