import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  deleteSession,
  recordProgress,
  removeFromContinue,
  setGoal,
  toggleSaved,
} from '../../src/store/practice/actions';
import { NO_RECORDS } from '../../src/store/practice/layers';
import {
  selectCompletionsSynced,
  selectProgress,
  selectSavedIds,
  selectSessions,
} from '../../src/store/practice/selectors';
import { selectStanding } from '../../src/store/practice/standing';
import { startTestBackend } from '../support/backend';
import { publishItems } from '../support/catalog';
import { openPhone } from '../support/phone';
import { ago, DAY, MINUTE, sessionOf } from '../support/practice';

const IDS = ['flow', 'yin', 'nidra'];

let backend;
let cards;

beforeAll(async () => {
  backend = await startTestBackend();
  await publishItems(
    backend,
    IDS.map(id => ({ id, benefits: ['calm'] })),
  );
  cards = IDS.map(id => backend.context.catalog.card(id));
});
afterAll(() => backend.close());

const recordPosition = (card, positionSec, session) =>
  recordProgress({
    card,
    positionSec,
    percent: positionSec / 10,
    completed: positionSec >= 950,
    session,
  });

test('a phone that returns with an older position resumes where the other left off', async () => {
  const member = await backend.signUp();
  const a = openPhone(member, { skewMs: -60 * MINUTE });
  const b = openPhone(member, { skewMs: -30 * MINUTE });

  a.dispatch(recordPosition(cards[0], 300));
  b.dispatch(recordPosition(cards[0], 900));
  await b.sync();
  await a.sync();
  await b.sync();

  for (const phone of [a, b]) {
    expect(phone.select(selectProgress, 'flow').positionSec).toBe(900);
  }
});

test('a phone whose clock is a day slow still wins with a later save', async () => {
  const member = await backend.signUp();
  const [right, slow] = [
    openPhone(member),
    openPhone(member, { skewMs: -DAY }),
  ];
  await slow.sync();
  await member.post('/practice/sync', {
    progress: [
      {
        contentId: 'flow',
        positionSec: 100,
        percent: 10,
        updatedAt: ago(MINUTE),
      },
    ],
  });

  slow.dispatch(recordPosition(cards[0], 200));
  await slow.sync();
  await right.sync();

  expect(right.select(selectProgress, 'flow').positionSec).toBe(200);
});

test('a completion made offline survives a replay, and is acknowledged once', async () => {
  const member = await backend.signUp();
  const phone = openPhone(member);
  phone.dispatch(recordPosition(cards[0], 990));
  phone.dispatch(recordPosition(cards[0], 20));
  await phone.sync();
  phone.dispatch(recordPosition(cards[0], 1000));
  await phone.sync();

  const { body } = await member.get('/practice');
  expect(body.progress[0].completedAt < body.progress[0].updatedAt).toBe(true);
  expect(phone.select(selectCompletionsSynced)).toBe(1);
});

test('a refused record is reported and dropped, and a long queue goes in batches', async () => {
  const member = await backend.signUp();
  const phone = openPhone(member);
  phone.dispatch(toggleSaved({ id: 'never-published' }));
  for (let count = 0; count < 250; count++) {
    phone.dispatch(recordPosition(cards[0], 60, sessionOf('flow')));
  }

  expect(await phone.sync()).toBe(true);
  expect(phone.batches.map(batch => batch.sessions.length)).toEqual([
    100, 100, 50,
  ]);
  expect(phone.select(selectSavedIds)).toEqual([]);
  expect(phone.reports).toEqual([expect.stringContaining('never-published')]);
  expect((await member.get('/practice')).body.sessions).toHaveLength(250);
});

test.each(['requestLost', 'replyLost', 'serverError', 'captivePortal'])(
  'a record stays queued after %s, and syncs later',
  async fault => {
    const member = await backend.signUp();
    const phone = openPhone(member);
    phone.dispatch(toggleSaved(cards[0]));

    expect(await phone.sync(fault)).toBe(false);
    expect(await phone.sync()).toBe(true);

    expect((await member.get('/practice')).body.saves).toMatchObject([
      { contentId: 'flow', saved: true },
    ]);
  },
);

test('repeated server errors produce one crash report', async () => {
  const phone = openPhone(await backend.signUp());
  await phone.sync('serverError');
  await phone.sync('serverError');

  expect(phone.reports).toEqual(['Sync failed: internal']);
});

test('being offline produces no crash report', async () => {
  const phone = openPhone(await backend.signUp());
  await phone.sync('requestLost');

  expect(phone.reports).toEqual([]);
});

test('a late sync repairs an old streak, and a deletion breaks it again', async () => {
  const member = await backend.signUp();
  const weekly = Array.from({ length: 20 }, (_, week) =>
    sessionOf('flow', {
      startedAt: ago(week * 7 * DAY),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
  );
  const [late] = weekly.splice(15, 1);
  const goal = {
    metric: 'sessions',
    target: 1,
    weekStartsOn: 'mon',
    setOn: '2020-01-01',
    updatedAt: ago(0),
  };
  const phone = openPhone(member);
  const streakAfter = async batch => {
    await member.post('/practice/sync', batch);
    await phone.sync();
    return phone.select(selectStanding, Date.now()).streaks.current;
  };

  expect(await streakAfter({ sessions: weekly, goals: [goal] })).toBe(15);
  expect(await streakAfter({ sessions: [late] })).toBe(20);
  expect(await streakAfter({ sessions: [{ ...late, deleted: true }] })).toBe(
    15,
  );
});

const steps = fc.array(
  fc.record({
    phone: fc.nat(1),
    action: fc.constantFrom(
      'play',
      'play',
      'play',
      'leave',
      'save',
      'remove',
      'delete',
      'goal',
      'repeat',
    ),
    operand: fc.nat(1000),
    network: fc.constantFrom(
      'none',
      'good',
      'slow',
      'requestLost',
      'replyLost',
      'serverError',
    ),
  }),
  { minLength: 5, maxLength: 25, size: 'max' },
);
const skew = fc.integer({ min: -2 * DAY, max: 2 * DAY });

test('two phones end the same, with every second counted once, whatever the network and clocks do', () =>
  fc.assert(
    fc.asyncProperty(steps, fc.tuple(skew, skew), async (script, skews) => {
      const member = await backend.signUp();
      const phones = skews.map(skewMs => openPhone(member, { skewMs }));
      const expectedSeconds = {};
      const deleted = new Set();

      const actions = {
        play(phone, operand) {
          phone.activeSession ??= {
            id: randomUUID(),
            card: cards[operand % 3],
            startedAt: new Date(phone.now()).toISOString(),
          };
          const { card, ...session } = phone.activeSession;
          expectedSeconds[session.id] =
            (expectedSeconds[session.id] ?? 60) + operand;
          phone.dispatch(
            recordPosition(
              card,
              operand,
              sessionOf(card.id, {
                ...session,
                secondsPlayed: expectedSeconds[session.id],
              }),
            ),
          );
        },
        leave: phone => delete phone.activeSession,
        save: (phone, operand) =>
          phone.dispatch(toggleSaved(cards[operand % 3])),
        remove: (phone, operand) =>
          phone.dispatch(removeFromContinue(IDS[operand % 3])),
        delete(phone, operand) {
          const sessions = phone.select(selectSessions);
          const session = sessions[operand % sessions.length];
          if (session) {
            deleted.add(session.id);
            phone.dispatch(deleteSession(session));
          }
        },
        goal: (phone, operand) =>
          phone.dispatch(
            setGoal({
              metric: 'sessions',
              target: 1 + (operand % 14),
              weekStartsOn: operand % 2 ? 'mon' : 'sun',
            }),
          ),
        repeat: ({ batches }, operand) =>
          member.post('/practice/sync', batches[operand % batches.length]),
      };

      for (const { phone, action, operand, network } of script) {
        await actions[action](phones[phone], operand);
        if (network === 'slow') {
          phones[phone].sync();
          await Promise.resolve();
        } else if (network !== 'none') {
          await phones[phone].sync(network);
        }
      }
      for (const phone of [...phones, ...phones]) {
        await phone.sync();
      }

      const [a, b] = phones.map(({ select, now }) => ({
        queue: select(state => state.practice.queue),
        progress: IDS.map(id => select(selectProgress, id)),
        saved: new Set(select(selectSavedIds)),
        weeks: select(selectStanding, now()).weeks,
        seconds: Object.fromEntries(
          select(selectSessions)
            .filter(session => !session.deleted)
            .map(session => [session.id, session.secondsPlayed]),
        ),
      }));
      deleted.forEach(id => delete expectedSeconds[id]);
      expect(a).toEqual(b);
      expect(a.queue).toEqual(NO_RECORDS);
      expect(a.seconds).toEqual(expectedSeconds);
    }),
    { seed: 20270107, numRuns: 25 },
  ));
