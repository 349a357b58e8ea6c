import { expect, nobody, openAs, signUp, test } from '../support/browser.js';
import {
  closePlayer,
  controlPlayback,
  getMediaState,
  playFor,
  playToEnd,
  waitForPlayback,
} from '../support/playback.js';

const TEN_MINUTE_VIDEO = 'sunrise-standing-flow';
const RECORDING_URL = /\/recordings\//;

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

const getVisibleText = (page, text) =>
  page.getByText(text).filter({ visible: true });

const fetchPractice = async member => (await member.get('/practice')).body;

const getPositionSec = async page => (await getMediaState(page)).currentTime;

const playAndPauseAt = async (page, positionSec) => {
  await waitForPlayback(page);
  await playFor(page, positionSec - (await getPositionSec(page)));
  await page.evaluate(() => window.playback.media.pause());
};

const openAsMember = async (page, path, profile) => {
  const member = await signUp(profile);
  await openAs(page, member, path);
  return member;
};

test.beforeEach(({ page }) => controlPlayback(page));

test('playing 6 of 10 minutes records one session and a position of 60%', async ({
  page,
}) => {
  const member = await openAsMember(page, `/play/${TEN_MINUTE_VIDEO}`);
  await playAndPauseAt(page, 359);
  await closePlayer(page);

  await expect(
    page.getByRole('group', { name: 'Continue Practicing' }),
  ).toContainText('4 min left');
  await expect
    .poll(() => fetchPractice(member))
    .toMatchObject({
      progress: [{ percent: expect.closeTo(60, 0) }],
      sessions: [{ contentId: TEN_MINUTE_VIDEO, minutes: 6 }],
    });
});

test('resuming at 60% and playing to 96% completes the item and adds weekly minutes', async ({
  page,
}) => {
  const member = await signUp();
  await member.post('/practice/sync', {
    progress: [
      {
        contentId: TEN_MINUTE_VIDEO,
        positionSec: 360,
        percent: 60,
        updatedAt: new Date().toISOString(),
      },
    ],
  });
  await openAs(page, member, `/classes/${TEN_MINUTE_VIDEO}`);
  await getButton(page, 'Resume · 4 min left').click();
  await playAndPauseAt(page, 576);
  await expect(page.getByText('Practice complete')).toBeHidden();

  await closePlayer(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, /1 session/)).toHaveText(/3\.[67] min/);
  await expect(page.getByText('Continue Practicing')).toBeHidden();
});

test('an English-only item plays in English with a badge for a Spanish member', async ({
  page,
}) => {
  const response = page.waitForResponse(/\/stream\?language=es/);
  await openAsMember(page, '/play/english-only-flow', { language: 'es' });
  await waitForPlayback(page);

  expect(await (await response).json()).toMatchObject({ language: 'en' });
  await expect(page.getByText('Solo en inglés')).toBeVisible();
});

test('Play shows the offline notice, and Retry plays once online', async ({
  page,
  context,
}) => {
  await openAsMember(page, `/classes/${TEN_MINUTE_VIDEO}`);
  await getButton(page, 'Play').waitFor();
  await context.setOffline(true);
  await getButton(page, 'Play').click();
  await expect(getVisibleText(page, /You.re offline/)).toBeVisible();

  await context.setOffline(false);
  await getButton(page, 'Retry').click();
  await waitForPlayback(page);
});

test('failed media is retried twice, each time with a new URL', async ({
  page,
}) => {
  const requestedUrls = new Set();
  await page.route(RECORDING_URL, route => {
    requestedUrls.add(route.request().url());
    return route.fulfill({ status: 500 });
  });
  await openAsMember(page, `/play/${TEN_MINUTE_VIDEO}`);

  await expect(page.getByText("Can't play this right now")).toBeVisible();
  expect(requestedUrls.size).toBe(3);
});

test('Play opens the Paywall when the plan expired after the URL was prefetched', async ({
  page,
}) => {
  const prefetch = page.waitForResponse(/\/stream/);
  const { email } = await openAsMember(page, `/classes/${TEN_MINUTE_VIDEO}`);
  await prefetch;
  await nobody.put('/dev/membership', {
    email,
    status: 'expired',
    plan: 'monthly',
  });
  await getButton(page, 'Play').click();

  await expect(page).toHaveURL(/\/membership/);
});

test('dragging the scrubber seeks an HLS video', async ({ page }) => {
  await openAsMember(page, '/play/hls-flow');
  await waitForPlayback(page);
  const { duration } = await getMediaState(page);
  const { x, y, width } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + 5, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 22, { steps: 4 });
  await page.mouse.up();

  await expect
    .poll(async () => (await getPositionSec(page)) / duration)
    .toBeCloseTo(0.5, 1);
  await waitForPlayback(page);
});

test('rotating to landscape keeps the video playing and hides idle controls', async ({
  page,
}) => {
  await openAsMember(page, `/play/${TEN_MINUTE_VIDEO}`);
  await waitForPlayback(page);
  const video = await page.locator('video').elementHandle();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(getButton(page, 'Pause')).toBeHidden();
  expect(await video.boundingBox()).toMatchObject({ width: 844, height: 390 });

  await page.mouse.click(422, 170);
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('Play all continues from video to audio to video without a tap', async ({
  page,
}) => {
  const queue = ['first-steps', 'stillness-1', TEN_MINUTE_VIDEO];
  const member = await openAsMember(page, `/play/${queue[0]}?queue=${queue}`);
  for (const nextLabel of ['2 of 3', '3 of 3']) {
    await playToEnd(page);
    await expect(page.getByRole('dialog', { name: 'Up next' })).toBeVisible();
    await expect(page.getByText(nextLabel)).toBeVisible();
  }
  await playToEnd(page);

  await expect(page.getByText('Practice complete')).toBeVisible();
  await expect(getVisibleText(page, /3 sessions/)).toBeVisible();
  await expect
    .poll(async () => (await fetchPractice(member)).sessions)
    .toHaveLength(3);
});

test('finishing a lesson offers the next lesson', async ({ page }) => {
  await openAsMember(
    page,
    '/play/stillness-1?courseId=two-minutes-of-stillness',
  );
  await playToEnd(page);
  await page.getByRole('button', { name: /A Minute to Listen/ }).click();

  await expect(page).toHaveURL(/\/play\/stillness-2/);
  await waitForPlayback(page);
});

test('captions show the current cue in the chosen language', async ({
  page,
}) => {
  await openAsMember(page, `/play/${TEN_MINUTE_VIDEO}`);
  await waitForPlayback(page);
  await getButton(page, 'Pause').click();
  await page.locator('video').evaluate(video => (video.currentTime = 201));
  await getButton(page, 'Captions').click();
  await page.getByRole('tab', { name: 'Spanish' }).click();

  await expect(page.getByText(/^Perro boca abajo\. Empuja/)).toBeVisible();
});

test('the sleep timer stops audio after the chosen time', async ({ page }) => {
  await openAsMember(page, '/play/deep-rest');
  await waitForPlayback(page);
  await getButton(page, 'Pause').click();
  const startSec = await getPositionSec(page);
  await getButton(page, 'Sleep timer').click();
  await page.getByRole('checkbox', { name: '5 min', exact: true }).click();
  await getButton(page, 'Play').click();
  await playFor(page, 280);
  await playFor(page, 60, { stepSec: 1 });

  await expect(getButton(page, 'Play')).toBeVisible();
  expect(await getPositionSec(page)).toBeCloseTo(startSec + 300, -0.6);
});
