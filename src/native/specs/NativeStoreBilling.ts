import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type PricePhase = {
  priceMicros: number;
  displayPrice: string;
  /** An ISO 8601 duration, such as `P1W`. */
  period: string;
};

/** An offer that the current store account is eligible for. */
export type StoreOffer = {
  productId: string;
  /** Google Play only. */
  basePlanId?: string;
  /** Google Play only. */
  offerToken?: string;
  /** In chronological order. The last phase recurs. */
  phases: PricePhase[];
};

export type StorePurchase = {
  id: string;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: string;
  isPending: boolean;
  isFinished: boolean;
};

/**
 * Methods reject with the `code` `cancelled`, `pending`, `owned`, `unreachable`,
 * `declined`, `failed` or `refused`. Only `refused` has a user-facing `message`.
 */
export interface Spec extends TurboModule {
  getOffers(productIds: string[]): Promise<StoreOffer[]>;
  /** Resolves with the active purchases and any unfinished ones. */
  getPurchases(): Promise<StorePurchase[]>;
  purchaseProduct(
    productId: string,
    accountToken: string,
    offerToken: string | null,
    replacedPurchaseId: string | null,
  ): Promise<StorePurchase>;
  finishPurchase(purchaseId: string): Promise<void>;
  /** May prompt for the store account's credentials. */
  syncPurchases(): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
