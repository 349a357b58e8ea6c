import { readFileSync } from 'node:fs';
import { auth } from '@googleapis/androidpublisher';
import type { Settings } from '../settings';
import { createAppStore } from './apple/appStore';
import { createGooglePlay } from './google/googlePlay';
import type { StoreAdapter } from './storeAdapter';

// Two sequential Google requests (token, purchase) must fit in the app's 15 s timeout.
const STORE_TIMEOUT_MS = 6000;

export interface MembershipAdapters {
  /** The configured stores, keyed by the `store` field of a receipt. */
  stores: Map<string, StoreAdapter>;
}

const configureAppStore = (settings: Settings): StoreAdapter =>
  createAppStore({
    baseUrls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
    rootCertificate: readFileSync(settings.APP_STORE_ROOT_FILE!),
    appId: Number(settings.APP_STORE_APP_ID),
    issuerId: settings.APP_STORE_ISSUER_ID!,
    keyId: settings.APP_STORE_KEY_ID!,
    privateKey: readFileSync(settings.APP_STORE_KEY_FILE!, 'utf8'),
    timeoutMs: STORE_TIMEOUT_MS,
  });

const configureGooglePlay = (keyFile: string): StoreAdapter => {
  const serviceAccount = JSON.parse(readFileSync(keyFile, 'utf8'));
  return createGooglePlay({
    rootUrl: 'https://androidpublisher.googleapis.com',
    auth: new auth.JWT({
      email: serviceAccount.client_email,
      key: serviceAccount.private_key,
      scopes: 'https://www.googleapis.com/auth/androidpublisher',
      transporterOptions: { timeout: STORE_TIMEOUT_MS },
    }),
    timeoutMs: STORE_TIMEOUT_MS,
  });
};

export const createMembershipAdapters = (
  settings: Settings,
): MembershipAdapters => {
  const stores = new Map<string, StoreAdapter>();
  if (settings.APP_STORE_APP_ID) {
    stores.set('apple', configureAppStore(settings));
  }
  if (settings.GOOGLE_PLAY_KEY_FILE) {
    stores.set('google', configureGooglePlay(settings.GOOGLE_PLAY_KEY_FILE));
  }
  return { stores };
};
