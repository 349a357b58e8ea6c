import axios from 'axios';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { createLog } from '../../backend/src/log';
import { startTestBackend } from '../support/backend';
import { publishItems } from '../support/catalog';
import { clientOf } from '../support/client';
import {
  BASE_OFFERS,
  buildOffer,
  buildPhase,
  createFakeBilling,
  createFakeStoreModule,
  createStoreError,
} from '../support/fakeBilling';
import { startGooglePlayServer } from '../support/stores/googlePlayServer';
import {
  getDayIso,
  getDayMs,
  getEntitlement,
} from '../support/stores/storeServer';

const LOCKED_CLASS_ID = 'locked-class';

let googlePlay;
let backend;
beforeAll(async () => {
  googlePlay = await startGooglePlayServer();
  backend = await startTestBackend({
    adapters: {
      stores: new Map([['google', googlePlay.createAdapter()]]),
      log: createLog('silent'),
    },
  });
  await publishItems(backend, [{ id: LOCKED_CLASS_ID }]);
});
afterEach(() => {
  googlePlay.fault = null;
  vi.useRealTimers();
  backend.travelTo();
});
afterAll(async () => {
  googlePlay.close();
  await backend.close();
});

/** Connects the app's `BillingService` to the real backend and a fake native module. */
const setUpBilling = async moduleOverrides => {
  const account = await backend.signUp({ status: 'none' });
  const http = axios.create({
    baseURL: backend.url,
    headers: { Authorization: `Bearer ${account.accessToken}` },
  });
  const storeModule = createFakeStoreModule({
    createReceipt: ({ accountToken, offerToken, replacedPurchaseId }) =>
      googlePlay.addPurchase({
        accountToken,
        plan: offerToken.split('-')[0],
        linkedPurchaseToken: replacedPurchaseId,
      }),
    ...moduleOverrides,
  });
  const billing = createFakeBilling(storeModule).createService(http);
  return { account, http, storeModule, billing };
};

const createStorePurchase = (googleFields, overrides) => {
  const token = googlePlay.addPurchase(googleFields);
  return {
    id: token,
    receipt: token,
    isPending: false,
    isFinished: true,
    ...overrides,
  };
};

const buildBackendError = code => ({ response: { data: { error: { code } } } });

describe('getPlans', () => {
  test('returns the recurring price of each trial offer', async () => {
    const { billing } = await setUpBilling();
    expect(await billing.getPlans()).toMatchObject([
      { plan: 'monthly', displayPrice: '10,00 €', hasTrial: true },
      { plan: 'annual', displayPrice: '80,00 €', hasTrial: true },
    ]);
  });

  test.each([
    ['a 3-day trial', buildPhase(0, 'P3D')],
    ['a discounted week', buildPhase(1, 'P1W')],
  ])('does not report %s as the 7-day trial', async (_name, introPhase) => {
    const introOffer = buildOffer('monthly', 'intro', [
      introPhase,
      buildPhase(10, 'P1M'),
    ]);
    const { billing } = await setUpBilling({
      offers: [introOffer, ...BASE_OFFERS],
    });
    const [monthly] = await billing.getPlans();
    expect(monthly).toMatchObject({ plan: 'monthly', hasTrial: false });
  });
});

describe('purchase', () => {
  test('orders the trial offer with the account token', async () => {
    const { account, billing, storeModule } = await setUpBilling();
    await billing.purchase('annual');
    expect(storeModule.orders).toMatchObject([
      { offerToken: 'annual-trial', accountToken: account.user.authId },
    ]);
  });

  test('finishes the purchase once the backend has verified it', async () => {
    const { billing, storeModule } = await setUpBilling();
    expect(await billing.purchase('annual')).toMatchObject({
      kind: 'verified',
      entitlement: { plan: 'annual' },
    });
    expect(storeModule.purchases).toMatchObject([{ isFinished: true }]);
  });

  test('leaves the purchase unfinished if verification fails', async () => {
    const { billing, storeModule } = await setUpBilling();
    googlePlay.fault = 503;
    expect(await billing.purchase('annual')).toEqual({ kind: 'unverified' });
    expect(storeModule.purchases).toMatchObject([{ isFinished: false }]);
  });

  test('does not order again when retried after a failed verification', async () => {
    const { billing, storeModule } = await setUpBilling();
    googlePlay.fault = 503;
    await billing.purchase('annual');
    googlePlay.fault = null;
    expect((await billing.purchase('annual')).kind).toBe('verified');
    expect(storeModule.orders).toHaveLength(1);
  });

  test('does not order while the backend is unreachable', async () => {
    const { billing, http, storeModule } = await setUpBilling();
    http.defaults.adapter = () =>
      Promise.reject(new axios.AxiosError('Network Error'));
    await expect(billing.purchase('annual')).rejects.toThrow('Network Error');
    expect(storeModule.orders).toEqual([]);
  });

  test('does not order if another account owns the store subscription', async () => {
    const owner = await backend.signUp({ status: 'none' });
    const { billing, storeModule } = await setUpBilling({
      purchases: [createStorePurchase({ accountToken: owner.user.authId })],
    });
    await expect(billing.purchase('annual')).rejects.toMatchObject(
      buildBackendError('purchase_claimed'),
    );
    expect(storeModule.orders).toEqual([]);
  });

  test('replaces the monthly purchase on an upgrade', async () => {
    const monthlyPurchase = createStorePurchase({ plan: 'monthly' });
    const { billing, storeModule } = await setUpBilling({
      purchases: [monthlyPurchase],
    });
    expect((await billing.purchase('annual')).entitlement.plan).toBe('annual');
    expect(storeModule.orders).toMatchObject([
      { replacedPurchaseId: monthlyPurchase.id },
    ]);
  });

  test('does not finish a pending purchase', async () => {
    const finishPurchase = vi.fn();
    const { billing } = await setUpBilling({
      purchaseProduct: async () =>
        createStorePurchase({ state: 'PENDING' }, { isPending: true }),
      finishPurchase,
    });
    expect(await billing.purchase('annual')).toEqual({ kind: 'pending' });
    expect(finishPurchase).not.toHaveBeenCalled();
  });

  test.each([
    ['cancelled', { kind: 'cancelled' }],
    ['pending', { kind: 'pending' }],
    ['owned', { kind: 'refused', reason: 'owned' }],
    ['unreachable', { kind: 'refused', reason: 'unreachable' }],
    ['declined', { kind: 'refused', reason: 'declined' }],
    [
      'refused',
      { kind: 'refused', reason: 'declined', message: 'Store message' },
    ],
    ['failed', { kind: 'refused', reason: 'failed' }],
  ])('maps the store error %s to %j', async (code, expected) => {
    const { billing } = await setUpBilling({
      purchaseProduct: () =>
        Promise.reject(createStoreError(code, 'Store message')),
    });
    expect(await billing.purchase('annual')).toEqual(expected);
  });

  test('reports the store as unreachable after a 15 s query timeout', async () => {
    const { billing } = await setUpBilling({
      getOffers: () => new Promise(() => {}),
    });
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const outcome = billing.purchase('annual');
    vi.advanceTimersByTime(15_000);
    expect(await outcome).toEqual({ kind: 'refused', reason: 'unreachable' });
  });
});

describe('currentEntitlement', () => {
  test('recovers a purchase made just before a crash', async () => {
    const { account, billing, storeModule } = await setUpBilling();
    await storeModule.purchaseProduct(
      'membership',
      account.user.authId,
      'annual-trial',
      null,
    );
    expect((await getEntitlement(account)).status).toBe('none');

    expect(await billing.currentEntitlement()).toMatchObject({
      status: 'active',
      plan: 'annual',
    });
    expect(storeModule.purchases).toMatchObject([{ isFinished: true }]);
  });

  test('detects recovery from account hold', async () => {
    const purchase = createStorePurchase({ state: 'ON_HOLD' });
    const { billing } = await setUpBilling({ purchases: [purchase] });
    await billing.restore();
    googlePlay.setPurchase(purchase.id, { state: 'ACTIVE' });
    expect((await billing.currentEntitlement()).status).toBe('active');
  });

  test('does not claim a finished purchase for a new account', async () => {
    const { billing } = await setUpBilling({
      purchases: [createStorePurchase()],
    });
    expect((await billing.currentEntitlement()).status).toBe('none');
  });

  test('returns the backend’s entitlement when the store query fails', async () => {
    const { billing, storeModule } = await setUpBilling();
    await billing.purchase('annual');
    storeModule.getPurchases = () =>
      Promise.reject(createStoreError('unreachable'));
    expect((await billing.currentEntitlement()).status).toBe('active');
  });
});

describe('restore', () => {
  const getStreamStatusAt = async (account, timeMs) => {
    backend.travelTo(timeMs);
    const { body: tokens } = await backend.nobody.post('/auth/refresh', {
      refreshToken: account.refreshToken,
    });
    const client = clientOf(backend.url, tokens.accessToken);
    return (await client.get(`/content/${LOCKED_CLASS_ID}/stream`)).status;
  };

  test.each([
    { state: 'CANCELED', autoRenews: false, expiryDay: 12, status: 'active' },
    { state: 'IN_GRACE_PERIOD', expiryDay: 3, status: 'grace' },
  ])(
    'a $state purchase streams for $expiryDay more days',
    async ({ status, ...googleFields }) => {
      const { expiryDay } = googleFields;
      const { account, billing } = await setUpBilling({
        purchases: [createStorePurchase(googleFields)],
      });
      const { entitlement } = await billing.restore();
      expect(entitlement).toMatchObject({
        status,
        expiresAt: getDayIso(expiryDay),
      });
      expect(
        await getStreamStatusAt(account, getDayMs(expiryDay) - 60_000),
      ).toBe(200);
      expect(await getStreamStatusAt(account, getDayMs(expiryDay))).toBe(403);
    },
  );

  test('returns notFound for a store account without purchases', async () => {
    const { billing } = await setUpBilling();
    expect(await billing.restore()).toEqual({ kind: 'notFound' });
  });

  test('returns pending if the only purchase is pending', async () => {
    const { billing } = await setUpBilling({
      purchases: [
        createStorePurchase({ state: 'PENDING' }, { isPending: true }),
      ],
    });
    expect(await billing.restore()).toEqual({ kind: 'pending' });
  });

  test('rejects with store_unavailable while the store API is down', async () => {
    const { billing } = await setUpBilling({
      purchases: [createStorePurchase()],
    });
    googlePlay.fault = 503;
    await expect(billing.restore()).rejects.toMatchObject(
      buildBackendError('store_unavailable'),
    );
  });
});
