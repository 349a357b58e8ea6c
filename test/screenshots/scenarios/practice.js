import { SHOWCASE } from '../../../dev/sample/showcase';
import { playToEnd, waitForPlayback } from '../../support/playback.js';
import { NEW_MEMBER } from '../accounts.js';
import { createNetworkStates } from './networkStates.js';

const { sunriseStandingFlow, deepRest, stillness1, twoMinutesOfStillness } =
  SHOWCASE;
const QUEUE = [stillness1.id, deepRest.id, sunriseStandingFlow.id];

const pauseMedia = async ({ page }) => {
  await waitForPlayback(page);
  await page.evaluate(() => window.playback.media.pause());
};

const pauseAndPress = key => async driver => {
  await pauseMedia(driver);
  await driver.press(key);
};

const video = {
  account: NEW_MEMBER,
  path: `/play/${sunriseStandingFlow.id}?startSec=290`,
};
const audio = {
  account: NEW_MEMBER,
  path: `/play/${deepRest.id}?startSec=484&queue=${QUEUE}`,
};

export const PRACTICE_SCENARIOS = {
  Player: {
    video: {
      ...video,
      act: pauseMedia,
      expected: ['player.poses.next', { pose: '' }],
    },
    landscape: {
      ...video,
      async act({ page, press }) {
        await waitForPlayback(page);
        await press('player.pause');
        const { width, height } = page.viewportSize();
        await page.setViewportSize({ width: height, height: width });
      },
      expected: 'player.position',
    },
    audio: { ...audio, act: pauseMedia, expected: 'player.sleep.title' },
    captions: {
      ...video,
      act: pauseAndPress('player.captions.title'),
      expected: 'player.captions.size',
    },
    timer: {
      ...audio,
      act: pauseAndPress('player.sleep.title'),
      expected: 'player.sleep.description',
    },
    queue: {
      ...audio,
      act: pauseAndPress('player.queue.title'),
      expected: 'player.queue.nowPlaying',
    },
    next: {
      account: NEW_MEMBER,
      path: `/play/${stillness1.id}?queue=${QUEUE}`,
      act: ({ page }) => playToEnd(page),
      expected: 'player.queue.playNow',
    },
    complete: {
      account: NEW_MEMBER,
      path: `/play/${stillness1.id}?courseId=${twoMinutesOfStillness.id}`,
      act: ({ page }) => playToEnd(page),
      expected: 'player.completion.title',
    },
    ...createNetworkStates(video),
    unplayable: {
      ...video,
      prepare: ({ page }) =>
        page.route(/\/recordings\//, route => route.fulfill({ status: 500 })),
      expected: 'player.unplayable',
    },
  },
  Progress: {
    full: { path: '/progress', expected: 'practice.goal.change', pageCount: 4 },
    empty: {
      account: NEW_MEMBER,
      path: '/progress',
      expected: 'practice.goal.set',
    },
    goal: {
      path: '/progress',
      act: ({ press }) => press('practice.goal.change'),
      expected: 'practice.goal.save',
      pageCount: 2,
    },
    reminders: {
      account: NEW_MEMBER,
      path: '/progress',
      async act({ press }) {
        await press('practice.goal.set');
        await press('practice.goal.save');
        await press('practice.reminders.when');
      },
      expected: 'practice.reminders.hours.later',
    },
    ...createNetworkStates({ path: '/progress' }),
  },
};
