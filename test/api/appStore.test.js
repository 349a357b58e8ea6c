import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createLog } from '../../backend/src/log';
import { startTestBackend } from '../support/backend';
import { createAppleCa } from '../support/stores/appleCa';
import {
  APPLE_STATUS,
  buildTransaction,
  createTransactionId,
  startAppStoreServer,
} from '../support/stores/appStoreServer';
import {
  getDayIso,
  getDayMs,
  getEntitlement,
  runJobsNow,
} from '../support/stores/storeServer';

const ANNUAL = { productId: 'app.remanso.annual' };
const REFUNDED = { revocationDate: getDayMs(-1), signedDate: getDayMs(-1) };
const REVOKED_STATE = { status: APPLE_STATUS.revoked };

let appStore;
let backend;
beforeAll(async () => {
  appStore = await startAppStoreServer();
  backend = await startTestBackend({
    adapters: {
      stores: new Map([['apple', appStore.createAdapter()]]),
      log: createLog('silent'),
    },
  });
});
afterEach(() => setFault(null));
afterAll(async () => {
  appStore.close();
  await backend.close();
});

const setFault = fault => {
  appStore.fault = fault;
  const timeoutMs = fault === 'timeout' ? 100 : undefined;
  backend.context.stores.set('apple', appStore.createAdapter({ timeoutMs }));
};

const createAccount = () => backend.signUp({ status: 'none' });

const postReceipt = (account, receipt) =>
  account.post('/entitlements/verify', { store: 'apple', receipt });

const postTransaction = async (account, transaction) =>
  postReceipt(account, await appStore.signReceipt(transaction));

const makePurchase = async (account, transaction, state) => {
  await appStore.setSubscription(transaction, state);
  return postTransaction(account, transaction);
};

const postSignedPayload = signedPayload =>
  backend.nobody.post('/entitlements/apple-notifications', { signedPayload });

const postNotification = async (type, transaction, state) =>
  postSignedPayload(await appStore.signNotification(type, transaction, state));

describe('subscription states', () => {
  const trial = {
    offerType: 1,
    offerDiscountType: 'FREE_TRIAL',
    purchaseDate: getDayMs(-2),
    expiresDate: getDayMs(5),
  };
  const overdue = { expiresDate: getDayMs(-1) };

  test.each([
    {
      name: 'monthly trial',
      transaction: trial,
      expected: {
        status: 'trial',
        trialEndsAt: getDayIso(5),
        journalUnlocked: false,
      },
    },
    {
      name: 'annual trial',
      transaction: { ...trial, ...ANNUAL },
      expected: { status: 'trial', plan: 'annual', journalUnlocked: true },
    },
    {
      name: 'accelerated Sandbox trial',
      transaction: {
        ...trial,
        environment: 'Sandbox',
        expiresDate: getDayMs(0.25),
      },
      state: { autoRenewStatus: 0 },
      expected: {
        status: 'trial',
        trialEndsAt: getDayIso(5),
        expiresAt: getDayIso(0.25),
        willRenew: false,
      },
    },
    {
      name: 'paid month',
      expected: { status: 'active', willRenew: true, trialEndsAt: null },
    },
    {
      name: 'auto-renewal off with 12 days left',
      state: { autoRenewStatus: 0 },
      expected: {
        status: 'active',
        expiresAt: getDayIso(12),
        willRenew: false,
      },
    },
    {
      name: 'grace period',
      transaction: overdue,
      state: {
        status: APPLE_STATUS.gracePeriod,
        gracePeriodExpiresDate: getDayMs(15),
      },
      expected: { status: 'grace', expiresAt: getDayIso(15) },
    },
    {
      name: 'elapsed grace period',
      transaction: overdue,
      state: {
        status: APPLE_STATUS.gracePeriod,
        gracePeriodExpiresDate: getDayMs(-0.5),
      },
      expected: { status: 'expired' },
    },
    {
      name: 'expired annual plan',
      transaction: { ...overdue, ...ANNUAL },
      state: { status: APPLE_STATUS.expired },
      expected: { status: 'expired', journalUnlocked: false },
    },
    {
      name: 'billing retry',
      transaction: overdue,
      state: {
        status: APPLE_STATUS.billingRetry,
        gracePeriodExpiresDate: getDayMs(15),
      },
      expected: { status: 'expired' },
    },
    {
      name: 'revoked',
      transaction: REFUNDED,
      state: REVOKED_STATE,
      expected: { status: 'expired' },
    },
  ])(
    '$name maps to $expected.status',
    async ({ transaction, state, expected }) => {
      const account = await createAccount();
      await makePurchase(account, buildTransaction(transaction), state);
      expect(await getEntitlement(account)).toMatchObject(expected);
    },
  );
});

describe('receipt validation', () => {
  const signTransaction = overrides =>
    appStore.signReceipt(buildTransaction(overrides));

  const signWithUntrustedCa = async () =>
    (await createAppleCa()).signPayload(buildTransaction());

  const tamperWithReceipt = async () => {
    const [header, , signature] = (await signTransaction()).split('.');
    const payload = JSON.stringify(
      buildTransaction({ expiresDate: getDayMs(999) }),
    );
    return [header, Buffer.from(payload).toString('base64url'), signature].join(
      '.',
    );
  };

  test.each([
    ['is not a JWS', () => 'receipt'],
    ['is signed by an untrusted CA', signWithUntrustedCa],
    ['was modified after signing', tamperWithReceipt],
    ['has another bundle id', () => signTransaction({ bundleId: 'app.other' })],
    [
      'has an unknown product id',
      () => signTransaction({ productId: 'app.remanso.tip' }),
    ],
    [
      'has the Xcode environment',
      () => signTransaction({ environment: 'Xcode' }),
    ],
    [
      'has the LocalTesting environment',
      () => signTransaction({ environment: 'LocalTesting' }),
    ],
  ])('rejects a receipt that %s', async (_name, createReceipt) => {
    const account = await createAccount();
    const response = await postReceipt(account, await createReceipt());
    expect(response).toMatchObject({
      status: 422,
      body: { error: { code: 'receipt_invalid' } },
    });
    expect((await getEntitlement(account)).status).toBe('none');
  });
});

describe('a receipt signed before its refund', () => {
  const createRefundedTransaction = async () => {
    const transaction = buildTransaction();
    await appStore.setSubscription(
      { ...transaction, ...REFUNDED },
      REVOKED_STATE,
    );
    return transaction;
  };

  test('is rejected', async () => {
    const { body } = await postTransaction(
      await createAccount(),
      await createRefundedTransaction(),
    );
    expect(body.error.code).toBe('purchase_refunded');
  });

  test('stays rejected when replayed during a Server API outage', async () => {
    const account = await createAccount();
    const transaction = await createRefundedTransaction();
    await postTransaction(account, transaction);
    setFault(500);
    const { body } = await postTransaction(account, transaction);
    expect(body.error.code).toBe('purchase_refunded');
  });

  test.each([401, 503, 'timeout'])(
    'is accepted on a Server API %s, then revoked by the refresh job',
    async fault => {
      const account = await createAccount();
      const transaction = await createRefundedTransaction();
      setFault(fault);
      const { body } = await postTransaction(account, transaction);
      expect(body.status).toBe('active');

      setFault(null);
      const refreshEntitlement = async () => {
        await runJobsNow(backend, 'refreshPurchase');
        return getEntitlement(account);
      };
      await expect
        .poll(refreshEntitlement, { timeout: 30_000 })
        .toMatchObject({ status: 'expired' });
    },
  );
});

describe('purchase ownership', () => {
  // Swift formats a UUID in upper case.
  const getAccountToken = account => account.user.authId.toUpperCase();

  const createOwnedPurchase = async (overrides, state) => {
    const owner = await createAccount();
    const transaction = buildTransaction({
      appAccountToken: getAccountToken(owner),
      ...overrides,
    });
    await makePurchase(owner, transaction, state);
    return { owner, transaction };
  };

  test('a second account cannot claim the purchase', async () => {
    const { owner, transaction } = await createOwnedPurchase();
    const response = await postTransaction(await createAccount(), transaction);
    expect(response).toMatchObject({
      status: 409,
      body: { error: { code: 'purchase_claimed' } },
    });
    expect((await getEntitlement(owner)).status).toBe('active');
  });

  test('a second account can restore it after the owner is deleted', async () => {
    const { owner, transaction } = await createOwnedPurchase();
    await owner.delete('/me');
    const { body } = await postTransaction(await createAccount(), transaction);
    expect(body.status).toBe('active');
  });

  test('without an account token, one of two concurrent claims succeeds', async () => {
    const transaction = buildTransaction();
    const accounts = await Promise.all([createAccount(), createAccount()]);
    const responses = await Promise.all(
      accounts.map(account => makePurchase(account, transaction)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('resubscribing after expiry transfers it to the paying account', async () => {
    const { owner, transaction } = await createOwnedPurchase(
      { expiresDate: getDayMs(-3) },
      { status: APPLE_STATUS.expired },
    );
    const newOwner = await createAccount();
    await makePurchase(newOwner, {
      ...transaction,
      appAccountToken: getAccountToken(newOwner),
      transactionId: createTransactionId(),
      purchaseDate: getDayMs(0),
      expiresDate: getDayMs(30),
    });
    expect((await getEntitlement(newOwner)).status).toBe('active');
    expect((await getEntitlement(owner)).status).toBe('none');
  });
});

describe('server notifications', () => {
  const firstMonth = {
    transactionId: '1',
    purchaseDate: getDayMs(-32),
    expiresDate: getDayMs(-2),
  };
  const secondMonth = {
    transactionId: '2',
    purchaseDate: getDayMs(-2),
    expiresDate: getDayMs(28),
  };
  const firstYear = {
    ...ANNUAL,
    transactionId: '3',
    purchaseDate: getDayMs(-1),
    expiresDate: getDayMs(364),
  };
  const renewalEvent = {
    type: 'DID_RENEW',
    period: secondMonth,
    expected: { status: 'active', expiresAt: getDayIso(28), willRenew: true },
  };
  const chronologicalEvents = [
    {
      type: 'DID_FAIL_TO_RENEW',
      period: firstMonth,
      state: {
        status: APPLE_STATUS.gracePeriod,
        gracePeriodExpiresDate: getDayMs(14),
      },
      expected: { status: 'grace', expiresAt: getDayIso(14) },
    },
    renewalEvent,
    {
      type: 'DID_CHANGE_RENEWAL_STATUS',
      period: secondMonth,
      state: { autoRenewStatus: 0 },
      expected: { status: 'active', willRenew: false },
    },
    {
      type: 'DID_CHANGE_RENEWAL_PREF',
      period: firstYear,
      expected: { plan: 'annual', journalUnlocked: true, willRenew: true },
    },
    {
      type: 'REFUND',
      period: { ...firstYear, ...REFUNDED },
      state: REVOKED_STATE,
      expected: { status: 'expired', journalUnlocked: false },
    },
    {
      type: 'REFUND_REVERSED',
      period: firstYear,
      expected: { status: 'active', expiresAt: getDayIso(364) },
    },
  ];

  /** `postEvent` derives the notification's `signedDate` from `sequenceNumber`. */
  const createSubscriber = async () => {
    const account = await createAccount();
    const transaction = buildTransaction({
      appAccountToken: account.user.authId,
    });
    const postEvent = ({ type, period, state }, sequenceNumber) =>
      postNotification(
        type,
        {
          ...transaction,
          ...period,
          signedDate: getDayMs(-1) + sequenceNumber,
        },
        state,
      );
    return { account, postEvent };
  };

  test('accepts a TEST notification, which has no transaction', async () => {
    expect((await postNotification('TEST')).status).toBe(204);
  });

  test('applies the transaction of an unknown notification type', async () => {
    const { account, postEvent } = await createSubscriber();
    await postEvent({ ...renewalEvent, type: 'UNKNOWN_TYPE' }, 0);
    expect(await getEntitlement(account)).toMatchObject(renewalEvent.expected);
  });

  test('rejects a notification signed by an untrusted CA', async () => {
    const untrustedStore = await startAppStoreServer();
    const signedPayload = await untrustedStore.signNotification(
      'SUBSCRIBED',
      buildTransaction(),
    );
    untrustedStore.close();
    expect((await postSignedPayload(signedPayload)).status).toBe(422);
  });

  test('stores a notification that arrives before its receipt', async () => {
    const transaction = buildTransaction();
    await postNotification(
      'REFUND',
      { ...transaction, ...REFUNDED },
      REVOKED_STATE,
    );
    const { body } = await postTransaction(await createAccount(), transaction);
    expect(body.error.code).toBe('purchase_refunded');
  });

  test('a refund of a previous period leaves the current period active', async () => {
    const { account, postEvent } = await createSubscriber();
    await postEvent(renewalEvent, 0);
    await postEvent(
      { type: 'REFUND', period: { ...firstMonth, ...REFUNDED } },
      1,
    );
    expect(await getEntitlement(account)).toMatchObject(renewalEvent.expected);
  });

  test('the latest event wins for any delivery order, with repeats', async () => {
    const deliveryOrders = fc.array(fc.nat(chronologicalEvents.length - 1), {
      minLength: 2,
      maxLength: 7,
    });
    await fc.assert(
      fc.asyncProperty(deliveryOrders, async indexes => {
        const { account, postEvent } = await createSubscriber();
        for (const index of indexes) {
          await postEvent(chronologicalEvents[index], index);
        }
        const latestEvent = chronologicalEvents[Math.max(...indexes)];
        expect(await getEntitlement(account)).toMatchObject(
          latestEvent.expected,
        );
      }),
      { seed: 7, numRuns: 20 },
    );
  });

  test('the latest event wins when all are delivered concurrently', async () => {
    const { account, postEvent } = await createSubscriber();
    await Promise.all(
      chronologicalEvents.map((event, index) => postEvent(event, index)),
    );
    expect(await getEntitlement(account)).toMatchObject(
      chronologicalEvents.at(-1).expected,
    );
  });
});
