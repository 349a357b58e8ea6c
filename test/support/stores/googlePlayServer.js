import { randomUUID } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import { createGooglePlay } from '../../../backend/src/membership/google/googlePlay';
import { getDayIso, startStoreServer } from './storeServer';

const BASE_PATH = '/androidpublisher/v3/applications/app.remanso/purchases';
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

/** Builds a SubscriptionPurchaseV2: by default, a paid month that expires in 12 days. */
const buildPurchase = ({
  state = 'ACTIVE',
  plan = 'monthly',
  expiryDay = 12,
  autoRenews = true,
  phase = 'basePrice',
  orderId = `GPA.${randomUUID()}`,
  accountToken,
  ...overrides
}) => ({
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  acknowledgementState: ACKNOWLEDGED,
  startTime: state.startsWith('PENDING') ? undefined : getDayIso(-2),
  externalAccountIdentifiers: accountToken && {
    obfuscatedExternalAccountId: accountToken,
  },
  lineItems: [
    {
      productId: 'membership',
      expiryTime: getDayIso(expiryDay),
      autoRenewingPlan: autoRenews ? { autoRenewEnabled: true } : {},
      offerDetails: { basePlanId: plan, offerId: 'free-week' },
      offerPhase: { [phase]: {} },
      latestSuccessfulOrderId: orderId,
    },
  ],
  ...overrides,
});

/** Simulates the Google Play Developer API. */
export const startGooglePlayServer = async () => {
  const purchases = new Map();
  const server = await startStoreServer(app => {
    app.get(`${BASE_PATH}/subscriptionsv2/tokens/:token`, ({ params }, res) => {
      const purchase = purchases.get(params.token);
      if (purchase) {
        res.json(purchase);
      } else {
        res
          .status(400)
          .json({ error: { code: 400, message: 'Invalid Value' } });
      }
    });
    app.post(
      `${BASE_PATH}/subscriptions/membership/tokens/:token\\:acknowledge`,
      ({ params }, res) => {
        server.acknowledgeRequests.push(params.token);
        if (server.failNextAcknowledge) {
          server.failNextAcknowledge = false;
          res.status(503).json({ error: { code: 503 } });
        } else {
          purchases.get(params.token).acknowledgementState = ACKNOWLEDGED;
          res.sendStatus(204);
        }
      },
    );
    // The page size is 1, to exercise pagination.
    app.get(`${BASE_PATH}/voidedpurchases`, ({ query }, res) => {
      const orderIds = query.type === '1' ? server.voidedOrderIds : [];
      const index = Number(query.token ?? 0);
      res.json({
        voidedPurchases: orderIds[index] && [{ orderId: orderIds[index] }],
        tokenPagination: orderIds[index + 1] && {
          nextPageToken: String(index + 1),
        },
      });
    });
  });

  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'test-access-token' });

  return Object.assign(server, {
    acknowledgeRequests: [],
    failNextAcknowledge: false,
    voidedOrderIds: [],
    createAdapter: ({ timeoutMs = 20_000 } = {}) =>
      createGooglePlay({ rootUrl: server.url, auth: authClient, timeoutMs }),
    /** Returns the new purchase's token. */
    addPurchase(fields = {}) {
      const token = `purchase.${randomUUID()}`;
      server.setPurchase(token, fields);
      return token;
    },
    setPurchase(token, fields) {
      purchases.set(token, buildPurchase(fields));
    },
  });
};
