import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { fireEvent, screen } from '@testing-library/react-native';
import { startCrashReports } from '../../src/native/crashReports';
import {
  BASE_OFFERS,
  buildOffer,
  createFakeBilling,
  createFakeStoreModule,
} from '../support/fakeBilling';
import { renderApp } from '../support/renderApp';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const SENSITIVE_MESSAGE =
  'marisol@remanso.test Bearer abc.def https://remanso.test/media/abc/a.mp4';
const REDACTED_MESSAGE = '<email> <token> <url>';

const uncaughtErrorHandler = jest.fn();
beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  ErrorUtils.setGlobalHandler(uncaughtErrorHandler);
});

test('a recorded error has no e-mail address, token or signed URL', () => {
  startCrashReports().record(new Error(SENSITIVE_MESSAGE));
  expect(recordError).toHaveBeenCalledWith(
    'crashlytics',
    new Error(REDACTED_MESSAGE),
  );
});

test('an uncaught error has no e-mail address, token or signed URL', () => {
  startCrashReports();
  ErrorUtils.getGlobalHandler()(new Error(SENSITIVE_MESSAGE), true);
  expect(uncaughtErrorHandler).toHaveBeenCalledWith(
    new Error(REDACTED_MESSAGE),
    true,
  );
});

test('Crashlytics is not loaded in a build without a Firebase app', () => {
  getApps.mockReturnValue([]);
  startCrashReports().record(new Error('Sync failed'));
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('the account is identified by its user id only', async () => {
  const { account } = await renderApp('/settings', {
    device: { crashes: startCrashReports() },
  });
  await screen.findByText('Membership');
  expect(setUserId.mock.calls).toEqual([['crashlytics', account.user.id]]);
});

describe('a render error', () => {
  // React cannot render an object as text, so this offer makes the Paywall throw.
  const malformedOffer = buildOffer('annual', 'base', [{ displayPrice: {} }]);

  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  const renderCrashingPaywall = async () => {
    const storeModule = createFakeStoreModule({ offers: [malformedOffer] });
    await renderApp('/membership', {
      status: 'none',
      device: {
        billing: createFakeBilling(storeModule),
        crashes: startCrashReports(),
      },
    });
    await screen.findByLabelText('Restart');
    return storeModule;
  };

  test('is reported', async () => {
    await renderCrashingPaywall();
    expect(recordError).toHaveBeenCalledWith(
      'crashlytics',
      expect.objectContaining({
        message: expect.stringContaining('not valid as a React child'),
      }),
    );
  });

  test('is cleared by Restart', async () => {
    const storeModule = await renderCrashingPaywall();
    storeModule.offers = BASE_OFFERS;
    fireEvent.press(screen.getByLabelText('Restart'));
    expect(await screen.findByText('80,00 €')).toBeVisible();
  });
});
