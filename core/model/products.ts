import { PLANS, type Plan } from './membership';

/** The iOS bundle id and the Android package name. */
export const APP_ID = 'app.remanso';

interface Product {
  productId?: string | null;
  basePlanId?: string | null;
}

/** What one store calls each plan. */
export type Products = Record<Plan, Product & { productId: string }>;

export const APPLE_PRODUCTS: Products = {
  monthly: { productId: `${APP_ID}.monthly` },
  annual: { productId: `${APP_ID}.annual` },
};

export const GOOGLE_PRODUCT_ID = 'membership';

export const GOOGLE_PRODUCTS: Products = {
  monthly: { productId: GOOGLE_PRODUCT_ID, basePlanId: 'monthly' },
  annual: { productId: GOOGLE_PRODUCT_ID, basePlanId: 'annual' },
};

export const findPlan = (
  products: Products,
  { productId, basePlanId }: Product,
): Plan | undefined =>
  PLANS.find(
    plan =>
      products[plan].productId === productId &&
      products[plan].basePlanId === (basePlanId ?? undefined),
  );
