import { json } from 'node:stream/consumers';
import { expect, nobody, openAs, signUp, test } from '../support/browser.js';
import { codeSentTo } from '../support/codes.js';
import {
  finishOnboarding,
  pressButton,
  signInByCode,
} from '../support/signInSteps.js';

const openRow = (page, title) =>
  page.getByRole('button').getByText(title, { exact: true }).click();

const listStorageKeys = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        window.indexedDB.open('remanso').onsuccess = ({ target }) => {
          const request = target.result
            .transaction('entries')
            .objectStore('entries')
            .getAllKeys();
          request.onsuccess = () => resolve(request.result);
        };
      }),
  );

const deleteAccountInSettings = async page => {
  await openRow(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
};

let member;

test.beforeEach(async ({ page }) => {
  member = await signUp();
  await openAs(page, member, '/settings');
});

test('a language change applies at once and is saved', async ({ page }) => {
  await openRow(page, 'Language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  expect((await member.get('/me')).body.user.language).toBe('es');
});

test('a phone number is confirmed with a texted code', async ({ page }) => {
  await openRow(page, 'Phone number');
  await page.getByLabel('Mobile number').fill('+34 655 010 203');
  await pressButton(page, 'Send code');
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await codeSentTo(nobody, '+34655010203'));
  await pressButton(page, 'Confirm number');

  await expect(
    page.getByRole('button', { name: '+34655010203' }),
  ).toBeVisible();
});

test('"Download my data" saves the account as JSON', async ({ page }) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    openRow(page, 'Download my data'),
  ]);
  const { users } = await json(await download.createReadStream());
  expect(users).toMatchObject([{ email: member.email }]);
});

test('signing out revokes the session', async ({ page }) => {
  await openRow(page, 'Sign out');
  await expect(
    page.getByRole('button', { name: 'Start free trial' }),
  ).toBeVisible();
  await expect.poll(async () => (await member.get('/me')).status).toBe(401);
});

test('deletion signs out and clears the device', async ({ page }) => {
  await expect
    .poll(() => listStorageKeys(page))
    .toContain(`${member.id}/account`);
  await deleteAccountInSettings(page);

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect.poll(() => listStorageKeys(page)).toEqual([]);
  expect(
    await page.evaluate(() => window.localStorage.getItem('tokens')),
  ).toBeNull();
});

test('signing in after deletion creates a new, empty account', async ({
  page,
}) => {
  await member.post('/playlists', { name: 'Mornings' });
  await deleteAccountInSettings(page);
  await signInByCode(page, member.email);
  await expect(page.getByLabel('Your name')).toHaveValue('');
  await finishOnboarding(page);
  await expect(page).toHaveURL(/membership/);

  const { accessToken } = await page.evaluate(() =>
    JSON.parse(window.localStorage.getItem('tokens')),
  );
  const response = await page.request.get('/api/me/export', {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  const { users, playlists, subscriptions } = await response.json();
  expect(users[0].id).not.toBe(member.id);
  expect([...playlists, ...subscriptions]).toEqual([]);
});

test('a deletion that cannot reach the backend shows an error', async ({
  page,
}) => {
  await page.getByText(member.email).waitFor();
  await page.route('**/api/me', route => route.abort());
  await deleteAccountInSettings(page);
  await expect(page.getByRole('alert')).toContainText(
    'This needs a connection',
  );
});

test('deletion on the public page signs the app out', async ({ page }) => {
  await page.goto('/api/delete-account');
  await page.getByLabel('Email address').fill(member.email);
  await pressButton(page, 'Send me a code');
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await codeSentTo(nobody, member.email));
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('heading')).toHaveText('Account deleted');

  await page.goto('/home');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
});
