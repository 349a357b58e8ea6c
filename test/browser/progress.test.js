import {
  expect,
  getButton,
  openAs,
  openTab,
  signUp,
  test,
} from '../support/browser.js';
import { closePlayer, controlPlayback, playFor } from '../support/playback.js';
import { ago, DAY, sessionOf } from '../support/practice.js';

const VIDEO_ID = 'sunrise-standing-flow';

test.use({ timezoneId: 'UTC' });

const getCurrentStreak = page => page.getByText('Current streak').locator('..');

/** A member with a goal of 3 sessions, met last week, and 2 sessions this week. */
const signUpWithTwoOfThreeSessions = async () => {
  const member = await signUp();
  await member.post('/practice/sync', {
    goals: [
      {
        metric: 'sessions',
        target: 3,
        weekStartsOn: 'mon',
        setOn: ago(7 * DAY).slice(0, 10),
        updatedAt: ago(7 * DAY),
      },
    ],
    sessions: [7, 7, 7, 0, 0].map(daysAgo =>
      sessionOf(VIDEO_ID, { startedAt: ago(daysAgo * DAY) }),
    ),
  });
  return member;
};

test('a new account has no Continue rows, a ring at 0 and an empty Library', async ({
  page,
}) => {
  await openAs(page, await signUp());

  await expect(page.getByRole('img', { name: '0 sessions' })).toHaveText('0');
  await expect(page.getByText('New this fortnight')).toBeVisible();
  await expect(page.getByText('Continue Practicing')).toBeHidden();
  await expect(page.getByText('Continue Learning')).toBeHidden();

  await openTab(page, 'Library');
  await expect(page.getByText('Save classes to find them here')).toBeVisible();
});

test('the session that meets the goal fills the ring and extends the streak', async ({
  page,
}) => {
  await controlPlayback(page);
  await openAs(page, await signUpWithTwoOfThreeSessions(), '/progress');
  await expect(getCurrentStreak(page)).toContainText('1 week');

  await page.goto(`/play/${VIDEO_ID}`);
  await playFor(page, 90);
  await closePlayer(page);
  await openTab(page, 'Progress');

  await expect(
    page.getByRole('img', { name: '3 of 3 sessions', exact: true }),
  ).toHaveText('3/3');
  await expect(getCurrentStreak(page)).toContainText('2 weeks');
});

test('each bar of the chart has a text equivalent', async ({ page }) => {
  await openAs(page, await signUpWithTwoOfThreeSessions(), '/progress');

  const bars = page
    .getByRole('group', { name: 'Last 8 weeks' })
    .getByRole('img', { name: /session/ });
  await expect(bars).toHaveCount(8);
  await expect(bars.nth(6)).toHaveAccessibleName(/^\w+ \d+: 3 of 3 sessions$/);
  await expect(bars.nth(7)).toHaveAccessibleName('This week: 2 of 3 sessions');
});

test('a goal is saved only when its target is in range', async ({ page }) => {
  const member = await signUp();
  await openAs(page, member, '/progress');
  await getButton(page, 'Set a weekly goal').click();
  await page.getByRole('radio', { name: 'Minutes' }).click();
  await page.getByRole('radio', { name: 'Sunday' }).click();

  await page.getByLabel('Minutes a week').fill('1201');
  await getButton(page, 'Save goal').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a whole number from 10 to 1200.',
  );

  await page.getByLabel('Minutes a week').fill('1200');
  await getButton(page, 'Save goal').click();
  await expect(page.getByText('0 of 1,200 minutes')).toBeVisible();
  await expect
    .poll(async () => (await member.get('/practice')).body.goals)
    .toMatchObject([{ metric: 'minutes', target: 1200, weekStartsOn: 'sun' }]);
});

test('deleting a session in History removes it from the week', async ({
  page,
}) => {
  const member = await signUpWithTwoOfThreeSessions();
  await openAs(page, member, '/library?tab=history');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await getButton(page, 'Delete the session of').first().click();
  await getButton(page, /^Delete$/).click();
  await openTab(page, 'Progress');

  await expect(page.getByText('1 of 3 sessions')).toBeVisible();
  await expect
    .poll(async () => (await member.get('/practice')).body.sessions)
    .toHaveLength(4);
});
