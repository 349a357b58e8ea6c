import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays, format } from 'date-fns';
import { expect, nobody, openAs, signUp, test } from '../support/browser.js';
import {
  controlPlayback,
  getMediaState,
  waitForPlayback,
} from '../support/playback.js';
import { finishOnboarding, signInByCode } from '../support/signInSteps.js';

const NO_PLAN = { status: 'none' };

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

const findLockedClass = async account => {
  const { body } = await account.get('/content?type=practice');
  return body.items.find(item => !item.isFree);
};

const startTrialWithOutcome = async (page, outcome) => {
  const account = await signUp(NO_PLAN);
  await nobody.put(`/dev/store/accounts/${account.id}/next-outcome`, outcome);
  await openAs(page, account, '/membership');
  const storeResponse = page.waitForResponse('**/dev/store/purchases');
  await getButton(page, 'Start free trial').click();
  await storeResponse;
};

test('a new user signs up, starts the trial and plays a locked class', async ({
  page,
}) => {
  const lockedClass = await findLockedClass(await signUp());
  await controlPlayback(page);
  await page.goto('/welcome');
  await signInByCode(page, `${randomUUID()}@remanso.test`);
  await finishOnboarding(page);
  await getButton(page, 'Start free trial').click();

  await page.getByLabel('Explore', { exact: true }).click();
  await page.getByRole('searchbox').fill(lockedClass.title.en);
  await page
    .getByRole('button', { name: lockedClass.title.en })
    .filter({ hasText: /\d+ min/ })
    .first()
    .click();
  await getButton(page, 'Play').click();
  await waitForPlayback(page);
  expect((await getMediaState(page)).paused).toBe(false);
});

test('the Paywall states prices, the trial, the journal and the first charge date', async ({
  page,
}) => {
  await openAs(page, await signUp(NO_PLAN), '/membership');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(
    /Annual · Save 42%.*\$89\.99.*7-day free trial.*Free practice journal/,
  );
  await page.getByRole('radio', { name: 'Monthly' }).click();
  const trialEnd = format(addDays(new Date(), 7), 'MMMM d');
  await expect(
    page.getByText(`Free until ${trialEnd}, then $12.99 a month.`),
  ).toBeVisible();
  await expect(
    page.getByText('Renews automatically at $12.99 a month'),
  ).toBeVisible();
});

test('Not now leads to Home in preview mode', async ({ page }) => {
  await openAs(page, await signUp(NO_PLAN), '/membership');
  await getButton(page, 'Not now').click();
  await expect(page).toHaveURL('/home');
});

test('an expired member gets the Paywall on Play and keeps saved items', async ({
  page,
}) => {
  const account = await signUp();
  const lockedClass = await findLockedClass(account);
  await openAs(page, account, `/classes/${lockedClass.id}`);
  const syncResponse = page.waitForResponse('**/practice/sync');
  await getButton(page, 'Save to Library').first().click();
  await syncResponse;
  await nobody.put('/dev/membership', {
    email: account.email,
    status: 'expired',
  });
  await page.reload();

  await getButton(page, 'Play').click();
  await expect(
    page.getByRole('heading', { name: 'Pick up where you left off' }),
  ).toBeVisible();

  await page.goto('/library');
  await expect(getVisibleText(page, lockedClass.title.en)).toBeVisible();
});

test('buying from a locked class returns to that class', async ({ page }) => {
  const account = await signUp({ status: 'expired' });
  const lockedClass = await findLockedClass(account);
  await controlPlayback(page);
  await openAs(page, account, `/classes/${lockedClass.id}`);
  await getButton(page, 'Play').click();
  await getButton(page, 'Subscribe').click();

  await expect(page).toHaveURL(`/classes/${lockedClass.id}`);
  await getButton(page, 'Play').click();
  await waitForPlayback(page);
});

test('a refused purchase shows the store’s message', async ({ page }) => {
  await startTrialWithOutcome(page, {
    kind: 'refused',
    message: 'Your card has expired.',
  });
  await expect(page.getByRole('alert')).toContainText('Your card has expired.');
  await expect(getButton(page, 'Start free trial')).toBeEnabled();
});

test('a cancelled purchase shows no error', async ({ page }) => {
  await startTrialWithOutcome(page, { kind: 'cancelled' });
  await expect(getButton(page, 'Start free trial')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a pending purchase closes the Paywall when it is approved in the dev panel', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await openAs(page, await signUp(NO_PLAN), '/');
  const panel = page.getByRole('region', { name: 'Membership' });
  const [app] = page.mainFrame().childFrames();
  await app.goto(new URL('/membership', page.url()).href);
  await getButton(panel, 'pending').click();
  await expect(getButton(panel, 'pending')).toHaveAttribute(
    'aria-pressed',
    'true',
  );

  await getButton(app, 'Start free trial').click();
  await expect(app.getByText('waiting for approval')).toBeVisible();
  await expect(app.getByRole('alert')).toHaveCount(0);

  await getButton(panel, 'trial').click();
  await expect(app.getByText('Your membership is ready')).toBeVisible();
  await expect(getButton(app, 'Not now')).toBeHidden();
});

test('Restore recovers the subscription of a deleted account', async ({
  page,
}) => {
  const deletedAccount = await signUp({ plan: 'annual' });
  await deletedAccount.delete('/me');
  await page.goto('/welcome');
  await signInByCode(page, deletedAccount.email);
  await finishOnboarding(page);
  await getButton(page, 'Restore purchases').click();
  await expect(page).toHaveURL('/home');

  await page.goto('/settings');
  await expect(page.getByText('Annual plan', { exact: true })).toBeVisible();
});

test('Restore reports a store account without purchases', async ({ page }) => {
  await openAs(page, await signUp(NO_PLAN), '/membership');
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText('no active membership to restore')).toBeVisible();
});

test('upgrading to the annual plan unlocks the journal download', async ({
  page,
}) => {
  await openAs(page, await signUp({ plan: 'monthly' }), '/settings');
  await page
    .getByRole('button', { name: 'Comes with the annual plan' })
    .click();
  await getButton(page, 'Switch to annual').click();

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Twelve weeks of pages' }).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('remanso-journal.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(
    /^%PDF-.*%%EOF\n$/s,
  );
});
