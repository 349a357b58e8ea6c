import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createLog } from '../../backend/src/log';
import { createMembershipTasks } from '../../backend/src/membership/tasks';
import { startTestBackend } from '../support/backend';
import { startGooglePlayServer } from '../support/stores/googlePlayServer';
import {
  getDayIso,
  getEntitlement,
  runJobsNow,
} from '../support/stores/storeServer';

const POLL_OPTIONS = { timeout: 30_000 };

let googlePlay;
let backend;
let logOutput = '';
beforeAll(async () => {
  googlePlay = await startGooglePlayServer();
  backend = await startTestBackend({
    adapters: {
      stores: new Map([['google', googlePlay.createAdapter()]]),
      log: createLog('error', { write: line => (logOutput += line) }),
    },
  });
});
afterEach(() => setFault(null));
afterAll(async () => {
  googlePlay.close();
  await backend.close();
});

const setFault = fault => {
  googlePlay.fault = fault;
  const timeoutMs = fault === 'timeout' ? 100 : undefined;
  backend.context.stores.set('google', googlePlay.createAdapter({ timeoutMs }));
};

const createAccount = () => backend.signUp({ status: 'none' });

const postToken = (account, token) =>
  account.post('/entitlements/verify', { store: 'google', receipt: token });

const createSubscriber = async purchaseFields => {
  const account = await createAccount();
  const token = googlePlay.addPurchase(purchaseFields);
  await postToken(account, token);
  return { account, token };
};

describe('subscription states', () => {
  const trial = { phase: 'freeTrial', expiryDay: 5 };

  test.each([
    ['PENDING', {}, { status: 'none' }],
    ['PENDING_PURCHASE_CANCELED', {}, { status: 'none' }],
    ['ACTIVE', trial, { status: 'trial', trialEndsAt: getDayIso(5) }],
    [
      'ACTIVE',
      {},
      { status: 'active', willRenew: true, journalUnlocked: false },
    ],
    ['ACTIVE', { plan: 'annual' }, { status: 'active', journalUnlocked: true }],
    [
      'CANCELED',
      { ...trial, autoRenews: false },
      { status: 'trial', willRenew: false },
    ],
    [
      'CANCELED',
      { autoRenews: false },
      { status: 'active', expiresAt: getDayIso(12), willRenew: false },
    ],
    ['CANCELED', { expiryDay: -1 }, { status: 'expired' }],
    [
      'IN_GRACE_PERIOD',
      { expiryDay: 3 },
      { status: 'grace', expiresAt: getDayIso(3) },
    ],
    ['ON_HOLD', {}, { status: 'expired' }],
    ['PAUSED', {}, { status: 'expired' }],
    [
      'EXPIRED',
      { plan: 'annual' },
      { status: 'expired', journalUnlocked: false },
    ],
  ])('%s with %j maps to %j', async (state, purchaseFields, expected) => {
    const { account } = await createSubscriber({ state, ...purchaseFields });
    expect(await getEntitlement(account)).toMatchObject(expected);
  });
});

describe('purchase token validation', () => {
  test.each(['forged', '..', 'a/b?c'])(
    'rejects the unknown token %j',
    async token => {
      const { body } = await postToken(await createAccount(), token);
      expect(body.error.code).toBe('receipt_invalid');
    },
  );

  test('rejects a token that Google reports as gone (HTTP 410)', async () => {
    setFault(410);
    const { body } = await postToken(
      await createAccount(),
      googlePlay.addPurchase(),
    );
    expect(body.error.code).toBe('receipt_invalid');
  });

  test('rejects a token for an unknown base plan', async () => {
    const token = googlePlay.addPurchase({ plan: 'weekly' });
    const { body } = await postToken(await createAccount(), token);
    expect(body.error.code).toBe('receipt_invalid');
  });

  test('rejects a token that another account purchased', async () => {
    const buyer = await createAccount();
    const token = googlePlay.addPurchase({ accountToken: buyer.user.authId });
    const { body } = await postToken(await createAccount(), token);
    expect(body.error.code).toBe('purchase_claimed');
  });
});

describe('API failures', () => {
  test.each([401, 403, 429, 503, 'timeout'])(
    '%s returns store_unavailable',
    async fault => {
      setFault(fault);
      const response = await postToken(
        await createAccount(),
        googlePlay.addPurchase(),
      );
      expect(response).toMatchObject({
        status: 503,
        body: { error: { code: 'store_unavailable' } },
      });
    },
  );

  test('the log has the HTTP status and not the purchase token', async () => {
    setFault(502);
    const { token } = await createSubscriber();
    expect(logOutput).toContain('HTTP 502');
    expect(logOutput).not.toContain(token);
  });
});

describe('acknowledgement', () => {
  const unacknowledged = {
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
  afterEach(() => {
    googlePlay.acknowledgeRequests = [];
  });

  const flushAcknowledgements = async () => {
    await runJobsNow(backend, 'acknowledgePurchase');
    return googlePlay.acknowledgeRequests;
  };

  test('is sent for a paid purchase only', async () => {
    await createSubscriber({ ...unacknowledged, state: 'PENDING' });
    const { token } = await createSubscriber(unacknowledged);
    await expect.poll(flushAcknowledgements, POLL_OPTIONS).toEqual([token]);
  });

  test('is retried after a failure', async () => {
    googlePlay.failNextAcknowledge = true;
    const { token } = await createSubscriber(unacknowledged);
    await expect
      .poll(flushAcknowledgements, POLL_OPTIONS)
      .toEqual([token, token]);
  });
});

describe('linked purchases', () => {
  test('a plan change supersedes the linked purchase', async () => {
    const { account, token } = await createSubscriber({
      plan: 'annual',
      expiryDay: 300,
    });
    const newToken = googlePlay.addPurchase({ linkedPurchaseToken: token });
    const { body } = await postToken(account, newToken);
    expect(body).toMatchObject({ plan: 'monthly', journalUnlocked: false });
  });

  test('a pending plan change leaves the linked purchase active', async () => {
    const { account, token } = await createSubscriber({ plan: 'annual' });
    const newToken = googlePlay.addPurchase({
      linkedPurchaseToken: token,
      state: 'PENDING',
    });
    const { body } = await postToken(account, newToken);
    expect(body).toMatchObject({ plan: 'annual', status: 'active' });
  });

  test('a superseded token grants nothing to a second account', async () => {
    const oldToken = googlePlay.addPurchase();
    await createSubscriber({ linkedPurchaseToken: oldToken });
    const { body } = await postToken(await createAccount(), oldToken);
    expect(body.status).toBe('none');
  });

  test('an out-of-app resubscription belongs to the expired purchase’s owner', async () => {
    const { account, token } = await createSubscriber({ state: 'EXPIRED' });
    const newToken = googlePlay.addPurchase({
      outOfAppPurchaseContext: { expiredPurchaseToken: token },
    });
    const { status } = await postToken(await createAccount(), newToken);
    expect(status).toBe(409);
    expect((await getEntitlement(account)).status).toBe('active');
  });
});

describe('background jobs', () => {
  test('refreshPurchase detects a renewal', async () => {
    const { account, token } = await createSubscriber();
    googlePlay.setPurchase(token, { expiryDay: 42 });
    await runJobsNow(backend, 'refreshPurchase');
    await expect
      .poll(() => getEntitlement(account), POLL_OPTIONS)
      .toMatchObject({ expiresAt: getDayIso(42) });
  });

  test('refreshRecentPurchases detects recovery from account hold', async () => {
    const { account, token } = await createSubscriber({
      state: 'ON_HOLD',
      expiryDay: -20,
    });
    googlePlay.setPurchase(token, { expiryDay: 30 });
    await createMembershipTasks(backend.context).refreshRecentPurchases();
    await expect
      .poll(() => getEntitlement(account), POLL_OPTIONS)
      .toMatchObject({ status: 'active' });
  });

  test('applyRefunds revokes a voided order that Google still reports as active', async () => {
    const { account, token } = await createSubscriber({ orderId: 'GPA.2' });
    googlePlay.voidedOrderIds = ['GPA.1', 'GPA.2'];
    await createMembershipTasks(backend.context).applyRefunds();
    const { body } = await postToken(account, token);
    expect(body.error.code).toBe('purchase_refunded');
    expect((await getEntitlement(account)).status).toBe('expired');
  });

  test('applyRefunds ignores the voided order of a previous period', async () => {
    const { account } = await createSubscriber({ orderId: 'GPA.3..1' });
    googlePlay.voidedOrderIds = ['GPA.3..0'];
    await createMembershipTasks(backend.context).applyRefunds();
    expect((await getEntitlement(account)).status).toBe('active');
  });
});
