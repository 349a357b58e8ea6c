import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createAppStore } from '../../../backend/src/membership/apple/appStore';
import { createAppleCa } from './appleCa';
import { getDayMs, startStoreServer } from './storeServer';

const APP = { bundleId: 'app.remanso', appAppleId: 6400000001 };
const ISSUER_ID = 'test-issuer';
const KEY_ID = 'test-key';
const TRANSACTION_ID_NOT_FOUND = 4040010;

export const APPLE_STATUS = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};

let lastTransactionId = 2000000000;
export const createTransactionId = () => String(++lastTransactionId);

/** By default, a paid month that expires in 12 days. */
export const buildTransaction = overrides => {
  const transactionId = createTransactionId();
  return {
    bundleId: APP.bundleId,
    environment: 'Production',
    productId: 'app.remanso.monthly',
    originalTransactionId: transactionId,
    transactionId,
    purchaseDate: getDayMs(-18),
    expiresDate: getDayMs(12),
    signedDate: getDayMs(-18),
    ...overrides,
  };
};

/** Simulates the App Store's signing and its Server API. */
export const startAppStoreServer = async () => {
  const ca = await createAppleCa();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map();

  const signSubscription = async (
    transaction,
    { status = APPLE_STATUS.active, ...renewalInfo } = {},
  ) => ({
    status,
    originalTransactionId: transaction.originalTransactionId,
    signedTransactionInfo: await ca.signPayload(transaction),
    signedRenewalInfo: await ca.signPayload({
      environment: transaction.environment,
      signedDate: transaction.signedDate,
      autoRenewStatus: 1,
      ...renewalInfo,
    }),
  });

  const isAuthorized = async ({ headers }) => {
    const token = await jwtVerify(
      headers.authorization.replace('Bearer ', ''),
      apiKeys.publicKey,
      {
        issuer: ISSUER_ID,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['exp', 'iat'],
      },
    ).catch(() => null);
    return (
      token?.payload.bid === APP.bundleId &&
      token.protectedHeader.kid === KEY_ID
    );
  };

  const server = await startStoreServer(app =>
    app.get('/:environment/inApps/v1/subscriptions/:id', async (req, res) => {
      const subscription = subscriptions.get(
        req.params.environment + req.params.id,
      );
      if (!(await isAuthorized(req))) {
        res.sendStatus(401);
      } else if (subscription) {
        res.json({ ...APP, data: [{ lastTransactions: [subscription] }] });
      } else {
        res.status(404).json({ errorCode: TRANSACTION_ID_NOT_FOUND });
      }
    }),
  );

  return Object.assign(server, {
    signReceipt: ca.signPayload,
    createAdapter: ({ timeoutMs = 20_000 } = {}) =>
      createAppStore({
        baseUrls: {
          Production: `${server.url}/Production`,
          Sandbox: `${server.url}/Sandbox`,
        },
        rootCertificate: ca.root,
        appId: APP.appAppleId,
        issuerId: ISSUER_ID,
        keyId: KEY_ID,
        privateKey: apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        timeoutMs,
      }),
    /** Sets the Server API's response. `state` holds `status` and renewal info fields. */
    async setSubscription(transaction, state) {
      subscriptions.set(
        transaction.environment + transaction.originalTransactionId,
        await signSubscription(transaction, state),
      );
    },
    signNotification: async (notificationType, transaction, state) =>
      ca.signPayload({
        notificationType,
        notificationUUID: randomUUID(),
        signedDate: transaction?.signedDate ?? getDayMs(0),
        data: {
          ...APP,
          environment: transaction?.environment ?? 'Production',
          ...(transaction && (await signSubscription(transaction, state))),
        },
      }),
  });
};
