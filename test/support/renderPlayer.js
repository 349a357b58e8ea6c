import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import { systemClock } from '../../src/config/systemClock';
import { loadedMedia } from './fakeMedia';
import { FIXTURE_ITEMS } from './fixtureItems';
import { renderApp } from './renderApp';

const createItem = (id, kind, durationSec, fields) => ({
  ...FIXTURE_ITEMS[0],
  id,
  title: { en: `Title of ${id}`, es: null },
  format: kind,
  durationSec,
  languages: ['en'],
  recordings: [{ language: 'en', kind, durationSec }],
  timelines: { en: [] },
  ...fields,
});

const ITEMS = [
  createItem('hour-video', 'video', 3600, {
    timelines: {
      en: [
        { poseId: 'balasana', startSec: 130 },
        { poseId: 'tadasana', startSec: 200 },
      ],
    },
  }),
  createItem('hour-audio', 'audio', 3600),
  createItem('free-video', 'video', 300, { isFree: true }),
  createItem('free-audio', 'audio', 300, { isFree: true }),
  createItem('withdrawn', 'video', 300, { isFree: true, withdrawn: true }),
];

let clockOffsetMs;
let syncedRecords;
beforeEach(() => {
  clockOffsetMs = 0;
  syncedRecords = { progress: new Map(), sessions: new Map() };
  loadedMedia.length = 0;
});

const clock = {
  ...systemClock,
  now: () => Date.now() + clockOffsetMs,
  elapsed: () => clockOffsetMs,
};

const addPracticeRoutes = (app, { progress, sessions }) => {
  app.get('/practice', (_req, res) =>
    res.json({
      progress: [],
      sessions: [],
      saves: [],
      goals: [],
      cards: [],
      days: {},
      sessionsFrom: '2027-01-04',
      fresh: false,
      more: false,
      cursor: 0,
      now: new Date(clock.now()).toISOString(),
    }),
  );
  app.post('/practice/sync', ({ body }, res) => {
    body.progress.forEach(record => progress.set(record.contentId, record));
    body.sessions.forEach(record => sessions.set(record.id, record));
    res.json({
      ...mapValues(body, records =>
        records.map(() => ({ status: 'accepted' })),
      ),
      revision: 0,
      now: new Date(clock.now()).toISOString(),
    });
  });
};

export const getCurrentMedia = () => loadedMedia.at(-1);

export const waitForPlayback = () =>
  waitFor(() => expect(getCurrentMedia()?.playing).toBe(true));

/** Waits until `count` sources have been loaded and the last one plays. */
export const waitForSourceCount = async count => {
  await waitFor(() => expect(loadedMedia).toHaveLength(count));
  await waitForPlayback();
};

/** Renders the app at `path` with the items above, and a clock that only tests advance. */
export const renderWithMedia = (path, { device, routes, ...options } = {}) =>
  renderApp(path, {
    items: ITEMS,
    device: { clock, ...device },
    routes(app) {
      routes?.(app);
      addPracticeRoutes(app, syncedRecords);
    },
    ...options,
  });

/** `idAndQuery` is the part of the deep link after `/play/`. */
export const renderPlayer = async (idAndQuery, options) => {
  const standIn = await renderWithMedia(`/play/${idAndQuery}`, options);
  await waitForPlayback();
  return standIn;
};

export const advanceClock = seconds => {
  clockOffsetMs += seconds * 1000;
};

export const updateMedia = changes =>
  act(async () => getCurrentMedia().update(changes));

/** Emits one status a second until the media pauses. The loop is synchronous, so no JS timer can fire. */
export const playFor = seconds =>
  act(async () => {
    const media = getCurrentMedia();
    for (let tick = 0; tick < seconds && media.playing; tick++) {
      advanceClock(1);
      media.update({ positionSec: media.positionSec + 1 });
    }
  });

export const endMedia = () => updateMedia({ playing: false, ended: true });

export const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));

/** `expected` may list the latest `progress` and `sessions` records that the backend received. */
export const expectSynced = expected =>
  waitFor(() =>
    expect(
      mapValues(syncedRecords, records => [...records.values()]),
    ).toMatchObject(expected),
  );
