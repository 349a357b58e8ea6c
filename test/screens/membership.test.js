import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  BASE_OFFERS,
  createFakeBilling,
  createFakeStoreModule,
  createStoreError,
} from '../support/fakeBilling';
import { renderApp } from '../support/renderApp';

const renderPaywall = (storeModule, routes) =>
  renderApp('/membership', {
    status: 'none',
    plan: null,
    routes,
    device: { billing: createFakeBilling(storeModule) },
  });

const pressButton = async label => {
  fireEvent.press(await screen.findByLabelText(label));
};

beforeEach(() => {
  Linking.openURL.mockResolvedValue();
});

test('offers a retry when the store cannot list the plans', async () => {
  const getOffers = jest
    .fn()
    .mockRejectedValue(createStoreError('unreachable'));
  await renderPaywall(createFakeStoreModule({ getOffers }));
  expect(
    await screen.findByText('The store isn’t showing our plans'),
  ).toBeVisible();

  getOffers.mockResolvedValue(BASE_OFFERS);
  await pressButton('Retry');
  expect(await screen.findByText('80,00 €')).toBeVisible();
});

test('shows no trial label to a store account that is not eligible', async () => {
  await renderPaywall(createFakeStoreModule({ offers: BASE_OFFERS }));
  expect(
    await screen.findByText('80,00 € a year, charged from today.'),
  ).toBeVisible();
  expect(screen.queryByText(/free trial/)).toBeNull();
});

test('explains a paid purchase that the backend could not verify', async () => {
  await renderPaywall(createFakeStoreModule(), app =>
    app.post('/entitlements/verify', (_req, res) => res.sendStatus(503)),
  );
  await pressButton('Start free trial');
  expect(await screen.findByText(/You won’t pay twice/)).toBeVisible();
});

test('explains a restored purchase that another account owns', async () => {
  const purchase = {
    id: 'token',
    receipt: 'token',
    isPending: false,
    isFinished: true,
  };
  await renderPaywall(createFakeStoreModule({ purchases: [purchase] }), app =>
    app.post('/entitlements/verify', (_req, res) =>
      res.status(409).json({ error: { code: 'purchase_claimed' } }),
    ),
  );
  await pressButton('Restore purchases');
  expect(
    await screen.findByText(/belongs to another Remanso account/),
  ).toBeVisible();
});

test.each([
  ['Terms', 'https://remanso.test/terms'],
  ['Privacy', 'https://remanso.test/privacy'],
])('the %s link opens %s', async (label, expectedUrl) => {
  await renderPaywall(createFakeStoreModule(), app =>
    app.get('/legal', (_req, res) =>
      res.json({
        termsUrl: 'https://remanso.test/terms',
        privacyUrl: 'https://remanso.test/privacy',
      }),
    ),
  );
  fireEvent.press(await screen.findByText(label));
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

describe('the Membership section of Settings', () => {
  const renderSettings = async entitlement => {
    const standIn = await renderApp('/settings');
    // This runs before the stand-in can receive the app's first GET /me.
    Object.assign(standIn.account.entitlement, {
      store: 'google',
      expiresAt: new Date(2099, 2, 15).toISOString(),
      ...entitlement,
    });
  };

  test.each([
    [
      { status: 'trial', willRenew: true },
      'Free trial until March 15, 2099, then it renews',
    ],
    [
      { status: 'trial', willRenew: false },
      'Free trial until March 15, 2099. It won’t renew',
    ],
    [{ status: 'active', willRenew: true }, 'Renews on March 15, 2099'],
    [
      { status: 'active', willRenew: false },
      'Yours until March 15, 2099. It won’t renew',
    ],
    [
      { status: 'grace' },
      'Your payment failed. Update it by March 15, 2099 to keep your classes',
    ],
    [
      { store: 'apple' },
      'Change or cancel it on the device where you subscribed',
    ],
  ])('%j shows %j', async (entitlement, expectedText) => {
    await renderSettings(entitlement);
    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('Manage subscription opens the store', async () => {
    await renderSettings();
    fireEvent.press(await screen.findByText('Manage subscription'));
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'https://store.remanso.test/subscriptions',
    );
  });
});
