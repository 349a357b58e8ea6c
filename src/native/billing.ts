import {
  APP_ID,
  APPLE_PRODUCTS,
  GOOGLE_PRODUCT_ID,
  GOOGLE_PRODUCTS,
} from '@remanso/core/model/products';
import { Platform } from 'react-native';
import { createBillingService } from '../services/membership/BillingService';
import type { Billing } from '../types/billing';
import NativeStoreBilling from './specs/NativeStoreBilling';

const { storeName, manageUrl, products } =
  Platform.OS === 'ios'
    ? {
        storeName: 'apple',
        manageUrl: 'https://apps.apple.com/account/subscriptions',
        products: APPLE_PRODUCTS,
      }
    : {
        storeName: 'google',
        manageUrl: `https://play.google.com/store/account/subscriptions?sku=${GOOGLE_PRODUCT_ID}&package=${APP_ID}`,
        products: GOOGLE_PRODUCTS,
      };

export const storeBilling: Billing = {
  storeName,
  manageUrl,
  createService: http =>
    createBillingService({
      http,
      storeName,
      products,
      storeModule: NativeStoreBilling,
    }),
};
