import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { hideMessage } from 'react-native-flash-message';
import { renderApp } from '../support/renderApp';
import { memoryVault } from '../support/testDevice';

const CLIENT = { clientId: 'app.remanso' };

const pressButton = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const respondWithError = (status, code, details) => (_request, response) =>
  response.status(status).json({ error: { code, details } });

/** Starts with an empty vault, which signs the app out, and opens the sign-in screen. */
const renderSignIn = async ({ methods, handlers = {}, device } = {}) => {
  const standIn = await renderApp('/welcome', {
    device: { vault: memoryVault(), ...device },
    routes(app) {
      app.get('/auth/methods', (_request, response) =>
        response.json({ sms: false, providers: {}, ...methods }),
      );
      Object.entries(handlers).forEach(([path, handler]) =>
        app.post(path, handler),
      );
    },
  });
  await pressButton('Sign in');
  return standIn;
};

describe('sign-in', () => {
  // A toast's auto-hide timer survives unmounting and would outlive the test run.
  afterEach(() => act(hideMessage));

  test('offers only the configured methods', async () => {
    await renderSignIn({ methods: { providers: { google: CLIENT } } });
    expect(await screen.findByText('Continue with Google')).toBeVisible();
    expect(screen.queryByText('Continue with Apple')).toBeNull();
    expect(screen.queryByText('Text me the code')).toBeNull();
  });

  test('shows an error beside an invalid address', async () => {
    await renderSignIn();
    await fillField('Email address', 'ana@remanso');
    await pressButton('Send code');
    expect(await screen.findByText(/Enter an address such as/)).toBeVisible();
  });

  test('says how long a rate limit lasts', async () => {
    await renderSignIn({
      handlers: {
        '/auth/email-code': respondWithError(429, 'rate_limited', {
          retryAfterSec: 2500,
        }),
      },
    });
    await fillField('Email address', 'ana@remanso.test');
    await pressButton('Send code');
    expect(await screen.findByText(/Try again in 42 minutes/)).toBeVisible();
  });

  test('points to the inbox when an SMS request finds a code already sent', async () => {
    await renderSignIn({
      methods: { sms: true },
      handlers: {
        '/auth/email-code': respondWithError(429, 'code_already_sent', {
          retryAfterSec: 40,
        }),
      },
    });
    await fillField('Email address', 'ana@remanso.test');
    await pressButton('Text me the code');
    expect(await screen.findByText('Check your inbox')).toBeVisible();
  });

  test('resends the name that Apple returned on a failed first attempt', async () => {
    const show = jest
      .fn()
      .mockResolvedValueOnce({ idToken: 'first', displayName: 'Alba Serrano' })
      .mockResolvedValueOnce({ idToken: 'second', displayName: '' });
    const { requests } = await renderSignIn({
      methods: { providers: { apple: CLIENT } },
      device: { social: { apple: { worksWith: () => true, show } } },
      handlers: {
        '/auth/nonce': (_request, response) =>
          response.json({ nonce: 'nonce' }),
      },
    });
    await pressButton('Continue with Apple');
    await screen.findByText(/briefly unavailable/);
    await pressButton('Continue with Apple');

    await waitFor(() =>
      expect(requests.at(-1).body).toMatchObject({
        idToken: 'second',
        displayName: 'Alba Serrano',
      }),
    );
  });
});

describe('Settings', () => {
  test('enables deletion only after DELETE is typed', async () => {
    await renderApp('/settings');
    await pressButton('Delete account');
    await fillField('Type DELETE to confirm', 'DELET');
    expect(screen.getByLabelText('Delete my account')).toBeDisabled();
    await fillField('Type DELETE to confirm', 'DELETE ');
    await waitFor(() =>
      expect(screen.getByLabelText('Delete my account')).toBeEnabled(),
    );
  });

  test('keeps a typed name when saving fails', async () => {
    await renderApp('/settings');
    await pressButton(/Marisol Vega/);
    await fillField('Your name', 'Marisol Vega Ruiz');
    await pressButton('Save');
    await screen.findByText(/briefly unavailable/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue(
      'Marisol Vega Ruiz',
    );
  });
});
