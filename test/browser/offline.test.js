import { readFileSync } from 'node:fs';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import {
  expect,
  getButton,
  openAs,
  openTab,
  signUp,
  test,
} from '../support/browser.js';
import {
  goOffline,
  goOnline,
  readStorage,
  terminateApp,
  writeStorage,
} from '../support/offline.js';
import {
  closePlayer,
  controlPlayback,
  playFor,
  waitForPlayback,
} from '../support/playback.js';
import { signInByCode } from '../support/signInSteps.js';

const VIDEO = { id: 'sunrise-standing-flow', title: 'Sunrise Standing Flow' };
const SYNC_URL = '**/api/practice/sync';
const OFFLINE_BANNER = 'Offline. Showing what’s on this device.';

const fetchPractice = async member => (await member.get('/practice')).body;

const waitForStoredText = (page, member, partName, text) =>
  expect
    .poll(async () => (await readStorage(page, member.id))[partName] ?? '')
    .toContain(text);

/** Opens the app and saves VIDEO while sync requests fail, which leaves the save in the queue. */
const queueSave = async (page, member) => {
  await page.route(SYNC_URL, route => route.abort());
  await openAs(page, member, `/classes/${VIDEO.id}`);
  await getButton(page, 'Save to Library').first().click();
  await waitForStoredText(page, member, 'practice/queue', VIDEO.id);
};

test('the app opens offline on its cached Home, search results and Detail', async ({
  page,
}) => {
  const member = await signUp();
  const { body: item } = await member.get(`/content/${VIDEO.id}`);
  const openFromSearch = async () => {
    await openTab(page, 'Explore');
    await page.getByPlaceholder('Pose, style or teacher').fill(VIDEO.title);
    await page.keyboard.press('Enter');
    await getButton(page, `${VIDEO.title} Vinyasa`).click();
  };
  await openAs(page, member);
  await openFromSearch();
  await waitForStoredText(page, member, 'pages', item.description.en);

  await goOffline(page);
  await page.goto('/home');

  await expect(page.getByRole('status')).toContainText(OFFLINE_BANNER);
  await expect(
    page.getByRole('group', { name: 'New this fortnight' }),
  ).toContainText('min');
  await openFromSearch();
  await expect(page.getByText(item.description.en)).toBeVisible();
});

test('Library opens offline even if it was never opened online', async ({
  page,
}) => {
  const member = await signUp();
  await member.post('/playlists', { name: 'Slow Sundays' });
  await member.post('/practice/sync', {
    saves: [
      {
        contentId: 'long-practice',
        saved: true,
        updatedAt: new Date().toISOString(),
      },
    ],
  });
  await openAs(page, member);
  await waitForStoredText(page, member, 'lists', 'Slow Sundays');
  await waitForStoredText(page, member, 'cards', 'long-practice');

  await goOffline(page);
  await page.goto('/library');

  await expect(getButton(page, 'The Long Way Home')).toBeVisible();
  await openTab(page, 'Playlists');
  await expect(page.getByText('Slow Sundays')).toBeVisible();
});

test('a session, a save and a goal made offline survive a reload and sync on reconnect', async ({
  page,
}) => {
  const member = await signUp();
  await controlPlayback(page);
  await openAs(page, member, `/classes/${VIDEO.id}`);
  await getButton(page, /^Play$/).click();
  await waitForPlayback(page);
  await page.waitForFunction(() => window.playback.media.buffered.end(0) > 75);

  await goOffline(page);
  await playFor(page, 65);
  await closePlayer(page);
  await getButton(page, 'Save to Library').first().click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Progress');
  await getButton(page, 'Set a weekly goal').click();
  await getButton(page, 'Save goal').click();
  await waitForStoredText(page, member, 'practice/queue', 'weekStartsOn');
  await waitForStoredText(page, member, 'cards', VIDEO.id);

  await page.reload();
  await expect(page.getByText('1 of 3 sessions')).toBeVisible();
  await openTab(page, 'Library');
  await expect(getButton(page, VIDEO.title)).toBeVisible();
  await openTab(page, 'Home');
  await expect(
    page.getByRole('group', { name: 'Continue Practicing' }),
  ).toContainText(VIDEO.title);
  expect(await fetchPractice(member)).toMatchObject({
    sessions: [],
    saves: [],
    goals: [],
  });

  await goOnline(page);
  await expect
    .poll(() => fetchPractice(member))
    .toMatchObject({
      progress: [{ contentId: VIDEO.id }],
      sessions: [{ contentId: VIDEO.id, minutes: expect.closeTo(1.2, 0) }],
      saves: [{ contentId: VIDEO.id, saved: true }],
      goals: [{ metric: 'sessions', target: 3 }],
    });
  await expect(page.getByText(OFFLINE_BANNER)).toHaveCount(0);
});

test("a signed-out account's queue waits for that account", async ({
  page,
}) => {
  const [firstMember, secondMember] = [await signUp(), await signUp()];
  const signInAndOpenLibrary = async ({ email }) => {
    await signInByCode(page, email, 'Sign in');
    await openTab(page, 'Library');
  };
  const signOut = async () => {
    await page.goto('/settings');
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Start free trial').waitFor();
  };
  await queueSave(page, firstMember);
  await signOut();
  await page.unroute(SYNC_URL);

  await signInAndOpenLibrary(secondMember);
  await expect(page.getByText('Save classes to find them here')).toBeVisible();
  expect((await fetchPractice(secondMember)).saves).toEqual([]);
  await signOut();

  await signInAndOpenLibrary(firstMember);
  await expect(getButton(page, VIDEO.title)).toBeVisible();
  // Signing out revoked the tokens of `firstMember`.
  const client = await signUp({ email: firstMember.email });
  await expect
    .poll(() => fetchPractice(client))
    .toMatchObject({ saves: [{ contentId: VIDEO.id }] });
});

test('the queue syncs even if every cache is corrupt', async ({ page }) => {
  const member = await signUp();
  await queueSave(page, member);
  await waitForStoredText(page, member, 'pages', VIDEO.id);
  await terminateApp(page);
  const caches = omit(await readStorage(page, member.id), 'practice/queue');
  await writeStorage(
    page,
    member.id,
    mapValues(caches, json => json.slice(0, -10)),
  );
  await page.unroute(SYNC_URL);

  await page.goto('/library');

  await expect(getButton(page, VIDEO.title)).toBeVisible();
  await expect
    .poll(() => fetchPractice(member))
    .toMatchObject({ saves: [{ contentId: VIDEO.id }] });
});

test('the stored format of version 1.0 opens offline, and its queue syncs', async ({
  page,
}) => {
  const fixture = JSON.parse(
    readFileSync('test/fixtures/storedState.json', 'utf8'),
  );
  const member = await signUp();
  await openAs(page, member);
  await terminateApp(page);
  await writeStorage(
    page,
    member.id,
    mapValues(fixture, entry => JSON.stringify(entry)),
  );
  await page.clock.setSystemTime('2027-01-08T13:00:00Z');

  await goOffline(page);
  await page.goto('/progress');
  await expect(page.getByText('1 of 2 sessions')).toBeVisible();
  await expect(page.getByText('Longest streak').locator('..')).toContainText(
    '3 weeks',
  );
  await openTab(page, 'Library');
  await expect(getButton(page, VIDEO.title)).toBeVisible();
  await getButton(page, 'Harbor Light Flow').click();
  await expect(page.getByText('Poses in this class')).toBeVisible();

  await goOnline(page);
  await expect
    .poll(() => fetchPractice(member))
    .toMatchObject({
      progress: [{ contentId: VIDEO.id, positionSec: 118 }],
      saves: [{ contentId: VIDEO.id }],
      goals: [{ target: 2 }],
    });
  expect(Object.values((await fetchPractice(member)).days)).toEqual([[1, 2]]);
});
