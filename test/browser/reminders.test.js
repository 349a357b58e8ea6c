import { expect, getButton, openAs, signUp, test } from '../support/browser.js';

test.use({ timezoneId: 'UTC' });

const readNotificationState = page =>
  page.evaluate(() => JSON.parse(window.localStorage.getItem('reminders')));

/** The distinct weekdays and times of the scheduled reminders, such as "Mon 08:00". */
const readScheduledTimes = async page => {
  const format = new Intl.DateTimeFormat('en-GB', {
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const { scheduled } = await readNotificationState(page);
  return new Set(scheduled.map(reminder => format.format(reminder.timestamp)));
};

const setFirstGoal = async page => {
  await getButton(page, 'Set a weekly goal').click();
  await getButton(page, 'Save goal').click();
  await expect(getButton(page, 'Save goal')).toBeHidden();
};

test('the permission is requested only after the first goal', async ({
  page,
}) => {
  await openAs(page, await signUp(), '/settings');
  await expect(page.getByRole('switch', { name: 'Reminders' })).toBeDisabled();
  expect((await readNotificationState(page)).wasPermissionRequested).toBe(
    false,
  );

  await page.goto('/progress');
  await setFirstGoal(page);

  await expect(page.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  expect((await readNotificationState(page)).wasPermissionRequested).toBe(true);
});

test('reminders follow the chosen days and time', async ({ page }) => {
  await openAs(page, await signUp(), '/progress');
  await setFirstGoal(page);

  await getButton(page, 'Days and time').click();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await getButton(page, 'An hour earlier').click();
  await getButton(page, 'Five minutes earlier').click();

  await expect
    .poll(() => readScheduledTimes(page))
    .toEqual(new Set(['Mon 06:55', 'Fri 06:55']));
});

test('after a denial, reminders are off and Settings links to the system settings', async ({
  page,
}) => {
  await openAs(page, await signUp(), '/progress');
  await page.evaluate(() =>
    window.localStorage.setItem('reminders', '{"isDenied":true}'),
  );
  await setFirstGoal(page);

  await page.goto('/settings');
  await expect(
    page.getByRole('switch', { name: 'Reminders' }),
  ).not.toBeChecked();
  await page.getByRole('link', { name: 'Open system settings' }).click();

  expect(await readNotificationState(page)).toMatchObject({
    wereSettingsOpened: true,
    scheduled: [],
  });
});

test('signing out cancels the reminders', async ({ page }) => {
  await openAs(page, await signUp(), '/progress');
  await setFirstGoal(page);
  await page.goto('/settings');
  await expect.poll(() => readScheduledTimes(page)).toContain('Mon 08:00');

  await getButton(page, 'Sign out').click();

  await expect.poll(() => readScheduledTimes(page)).toEqual(new Set());
});
