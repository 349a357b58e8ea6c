import {
  androidpublisher,
  type androidpublisher_v3,
} from '@googleapis/androidpublisher';
import { APP_ID, GOOGLE_PRODUCT_ID } from '@remanso/core/model/products';
import {
  throwStoreUnavailable,
  type PurchaseSnapshot,
  type StoreAdapter,
} from '../storeAdapter';
import { isUnpaid, toGoogleSnapshot } from './googleSnapshot';

// The token is malformed or too long, belongs to another app, or expired over 60 days ago.
const INVALID_TOKEN_STATUSES = [400, 404, 410, 414, 431];
const VOIDED_TYPE_INCLUDING_SUBSCRIPTIONS = 1;

interface GooglePlayOptions {
  rootUrl: string;
  auth: NonNullable<androidpublisher_v3.Options['auth']>;
  timeoutMs: number;
}

export const createGooglePlay = ({
  rootUrl,
  auth,
  timeoutMs,
}: GooglePlayOptions): StoreAdapter => {
  const { purchases } = androidpublisher({
    version: 'v3',
    rootUrl,
    auth,
    timeout: timeoutMs,
    // Retries are the caller's responsibility: the app or the job queue.
    retry: false,
  });
  const packageName = APP_ID;

  const verifyReceipt: StoreAdapter['verifyReceipt'] = async (token, now) => {
    const response = await purchases.subscriptionsv2
      .get({ packageName, token })
      .catch(error =>
        INVALID_TOKEN_STATUSES.includes(error.status)
          ? null
          : throwStoreUnavailable(error),
      );
    if (!response) {
      return null;
    }
    return isUnpaid(response.data)
      ? 'unpaid'
      : toGoogleSnapshot(token, response.data, now);
  };

  const fetchPurchase = async (
    token: string,
    now: Date,
  ): Promise<PurchaseSnapshot | null> => {
    const snapshot = await verifyReceipt(token, now);
    return snapshot === 'unpaid' ? null : snapshot;
  };

  return {
    verifyReceipt,
    fetchPurchase,
    async acknowledgePurchase(token, now) {
      // A previous attempt may have succeeded although its response was lost.
      const snapshot = await fetchPurchase(token, now);
      if (snapshot?.needsAcknowledgement) {
        await purchases.subscriptions
          .acknowledge({
            packageName,
            subscriptionId: GOOGLE_PRODUCT_ID,
            token,
            requestBody: {},
          })
          .catch(throwStoreUnavailable);
      }
    },
    async *listVoidedPeriodIds() {
      let pageToken: string | undefined;
      do {
        const { data } = await purchases.voidedpurchases
          .list({
            packageName,
            type: VOIDED_TYPE_INCLUDING_SUBSCRIPTIONS,
            token: pageToken,
          })
          .catch(throwStoreUnavailable);
        yield data.voidedPurchases?.map(({ orderId }) => orderId!) ?? [];
        pageToken = data.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
    },
  };
};
