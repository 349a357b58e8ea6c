import { SHOWCASE } from '../../dev/sample/showcase';
import { editor, expect, openAs, signUp, test } from '../support/browser.js';

// The feed is shared by all accounts, and one of these tests publishes to it.
test.describe.configure({ mode: 'default' });

const getUnreadButton = page =>
  page.getByRole('button', { name: 'Updates, unread' });

const getReadButton = page =>
  page.getByRole('button', { name: 'Updates', exact: true });

const getNoticesMarkedNew = page =>
  page
    .getByRole('article')
    .filter({ has: page.getByText('New', { exact: true }) });

const readAllNotices = async page => {
  await getUnreadButton(page).click();
  await expect(getNoticesMarkedNew(page).first()).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
};

test('opening Updates clears the unread dot on Home', async ({ page }) => {
  await openAs(page, await signUp());

  await readAllNotices(page);

  await expect(getReadButton(page)).toBeVisible();
});

test('after a restart, only a newly published notice is unread', async ({
  page,
}) => {
  await openAs(page, await signUp());
  await readAllNotices(page);

  await editor.put('/editor/notices/spring-classes', {
    titleEn: 'Spring classes',
    bodyEn: 'Twelve new flows.',
  });
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.reload();
  await getUnreadButton(page).click();

  await expect(getNoticesMarkedNew(page)).toHaveText([/Spring classes/]);
  await editor.delete('/editor/notices/spring-classes');
});

test('a notice links to its content', async ({ page }) => {
  const { id, title } = SHOWCASE.sunriseStandingFlow;
  await openAs(page, await signUp(), '/updates');

  await page.getByRole('article').getByText(title).click();

  await expect(page).toHaveURL(`/classes/${id}`);
});

test('a notice links to a new teacher', async ({ page }) => {
  await openAs(page, await signUp(), '/updates');

  await page.getByRole('link', { name: 'Yaretzi Montalvo' }).click();

  await expect(page).toHaveURL('/teachers/yaretzi-montalvo');
});
