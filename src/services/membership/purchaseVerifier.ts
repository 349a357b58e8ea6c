import type { ErrorCode } from '@remanso/core/errors/codes';
import type { Entitlement } from '@remanso/core/model/membership';
import type { Receipt } from '@remanso/core/validation/membership';
import type { AxiosInstance } from 'axios';
import noop from 'lodash/noop';
import type { StoreModule, StorePurchase } from '../../types/billing';
import { toRequestError } from '../http/RequestError';

export interface VerifierOptions {
  http: AxiosInstance;
  storeName: string;
  storeModule: StoreModule;
}

interface PurchaseVerifier {
  verifyPurchase(purchase: StorePurchase): Promise<Entitlement>;
  /** Continues after a failure, and resolves with the errors. */
  verifyPurchases(purchases: StorePurchase[]): Promise<unknown[]>;
}

export const hasErrorCode = (error: unknown, codes: ErrorCode[]): boolean =>
  codes.some(code => code === toRequestError(error).code);

/**
 * Finishes a purchase only after the backend has stored it. The store lists an
 * unfinished purchase on every launch, so it survives a crash or network error.
 */
export const createPurchaseVerifier = ({
  http,
  storeName,
  storeModule,
}: VerifierOptions): PurchaseVerifier => {
  // If finishing fails, the purchase is verified again later, which is idempotent.
  const finishPurchase = ({ id }: StorePurchase): Promise<void> =>
    storeModule.finishPurchase(id).catch(noop);

  const verifyPurchase: PurchaseVerifier['verifyPurchase'] = async purchase => {
    const body: Receipt = { store: storeName, receipt: purchase.receipt };
    try {
      const { data } = await http.post('/entitlements/verify', body);
      await finishPurchase(purchase);
      return data;
    } catch (error) {
      // The backend returns these codes after it has stored the purchase.
      if (hasErrorCode(error, ['purchase_claimed', 'purchase_refunded'])) {
        await finishPurchase(purchase);
      }
      throw error;
    }
  };

  return {
    verifyPurchase,
    async verifyPurchases(purchases) {
      const errors: unknown[] = [];
      for (const purchase of purchases) {
        await verifyPurchase(purchase).catch(error => errors.push(error));
      }
      return errors;
    },
  };
};
