import AxeBuilder from '@axe-core/playwright';
import { createEmailAddress, signInWithEmail } from '../support/auth.js';
import { expect, nobody, openAs, signUp, test } from '../support/browser.js';
import { codeSentTo } from '../support/codes.js';
import {
  closePlayer,
  controlPlayback,
  playFor,
  waitForPlayback,
} from '../support/playback.js';
import {
  finishOnboarding,
  pressButton,
  signInByCode,
} from '../support/signInSteps.js';

const getHeading = (page, name) => page.getByRole('heading', { name });

const findAccessibilityViolations = async page =>
  (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze())
    .violations;

/** Overrides claims of the ID token that the local identity provider issues. */
const overrideIdTokenClaims = (page, claims) =>
  page.route('**/dev/identity/id-token', route => {
    const body = route.request().postDataJSON();
    return route.continue({
      postData: { ...body, claims: { ...body.claims, ...claims } },
    });
  });

test('a visitor signs up, completes Onboarding and reaches the Paywall', async ({
  page,
}) => {
  const email = createEmailAddress();
  await page.goto('/welcome');
  await signInByCode(page, email);
  await finishOnboarding(page, 'Eglė O’Brien');

  await expect(page).toHaveURL(/membership/);
  const { user } = await signInWithEmail(
    { nobody, url: process.env.TEST_BACKEND_URL },
    email,
  );
  expect(user).toMatchObject({
    displayName: 'Eglė O’Brien',
    language: 'en',
    interests: ['calm'],
    level: 'intermediate',
  });
});

test('the Welcome carousel scrolls to a selected benefit', async ({ page }) => {
  await page.goto('/welcome');
  await page.getByRole('tab', { name: 'Sleep more deeply' }).click();
  await expect(getHeading(page, 'Sleep more deeply')).toBeInViewport({
    ratio: 1,
  });
});

test('Welcome and sign-in have no WCAG violations', async ({ page }) => {
  await page.goto('/welcome');
  await getHeading(page, 'Wake up energized').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await pressButton(page, 'Sign in');
  await page.getByLabel('Continue with Google').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('Apple sign-in carries the name and the chosen language into Onboarding', async ({
  page,
}) => {
  const email = createEmailAddress();
  await overrideIdTokenClaims(page, { email, sub: email });
  await page.goto('/welcome');
  await page.getByRole('button', { name: 'Español' }).click();
  await pressButton(page, 'Iniciar sesión');
  await pressButton(page, 'Continuar con Apple');
  await expect(page.getByLabel('Tu nombre')).toHaveValue('Alba Serrano');
});

test('an unverified Google address is linked after an e-mailed code', async ({
  page,
}) => {
  const { email, get } = await signUp();
  await overrideIdTokenClaims(page, {
    email,
    sub: email,
    email_verified: false,
  });
  await page.goto('/welcome');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Continue with Google');
  await expect(page.getByLabel('Email address')).toHaveValue(email);
  await pressButton(page, 'Send code');
  await getHeading(page, 'Check your inbox').waitFor();
  await page.getByLabel('Six-digit code').fill(await codeSentTo(nobody, email));
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  expect((await get('/me/export')).body.identities).toMatchObject([
    { provider: 'google' },
  ]);
});

test('a request with no response times out and keeps the typed address', async ({
  page,
}) => {
  const email = createEmailAddress();
  await page.route('**/auth/email-code', () => {});
  await page.goto('/sign-in');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');

  await expect(page.getByRole('alert')).toContainText(
    'This needs a connection',
    { timeout: 60_000 },
  );
  await expect(page.getByLabel('Email address')).toHaveValue(email);
});

test('an expired access token is refreshed without a sign-out', async ({
  page,
}) => {
  const member = await signUp();
  await openAs(page, { ...member, accessToken: 'expired' }, '/settings');
  await expect(page.getByText(member.email)).toBeVisible();
});

test('a revoked session returns to Welcome with an explanation', async ({
  page,
}) => {
  const member = await signUp();
  await nobody.post('/auth/sign-out', { refreshToken: member.refreshToken });
  await openAs(page, member);
  await expect(page.getByText('You were signed out')).toBeVisible();
});

test('audio plays on and syncs later when the keychain is unreadable', async ({
  page,
}) => {
  const member = await signUp();
  const [soundBath] = (await member.get('/content?type=sound-bath')).body.items;
  await controlPlayback(page);
  await openAs(page, member, `/play/${soundBath.id}`);
  await waitForPlayback(page);

  // Malformed JSON makes the browser's vault throw, and a 401 forces a read.
  await page.evaluate(() => window.localStorage.setItem('tokens', '{'));
  await page.route('**/practice/sync', route => route.fulfill({ status: 401 }));
  await Promise.all([
    page.waitForResponse('**/practice/sync'),
    playFor(page, 70),
  ]);
  await waitForPlayback(page);

  const { accessToken, refreshToken } = member;
  await page.evaluate(
    tokens => window.localStorage.setItem('tokens', tokens),
    JSON.stringify({ accessToken, refreshToken }),
  );
  await page.unroute('**/practice/sync');
  await closePlayer(page);
  await expect
    .poll(async () => (await member.get('/practice')).body.sessions)
    .toMatchObject([{ contentId: soundBath.id }]);
});
