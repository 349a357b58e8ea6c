import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { users } from '../../backend/src/account/tables';
import { startTestBackend } from '../support/backend';
import { publishItems } from '../support/catalog';
import { ago, DAY, MINUTE, placeOf, sessionOf } from '../support/practice';

const MANY = Array.from({ length: 1100 }, (_, index) => `class-${index}`);

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
  await publishItems(backend, [
    { id: 'flow', benefits: ['calm', 'strength'] },
    { id: 'essay', type: 'article' },
    ...MANY.map(id => ({ id })),
  ]);
});
afterEach(() => backend.travelTo());
afterAll(() => backend.close());

const sync = async (member, batch) =>
  (await member.post('/practice/sync', batch)).body;
const pull = async (member, cursor) =>
  (
    await member.get(
      `/practice${cursor === undefined ? '' : `?cursor=${cursor}`}`,
    )
  ).body;

describe('progress', () => {
  test('the later save wins, whichever arrives last', async () => {
    const member = await backend.signUp();
    await sync(member, {
      progress: [
        placeOf('flow', { positionSec: 900, updatedAt: ago(30 * MINUTE) }),
      ],
    });
    await sync(member, {
      progress: [
        placeOf('flow', { positionSec: 300, updatedAt: ago(60 * MINUTE) }),
      ],
    });

    expect((await pull(member)).progress).toMatchObject([{ positionSec: 900 }]);
  });

  test('a stamp from the future does not outrank the next save', async () => {
    const member = await backend.signUp();
    await sync(member, {
      progress: [placeOf('flow', { positionSec: 10, updatedAt: ago(-DAY) })],
    });
    await sync(member, { progress: [placeOf('flow', { positionSec: 20 })] });

    expect((await pull(member)).progress).toMatchObject([{ positionSec: 20 }]);
  });

  test('95% completes at its stamp, and the earliest completion outlives a replay', async () => {
    const member = await backend.signUp();
    const first = ago(DAY);
    await sync(member, {
      progress: [placeOf('flow', { percent: 3, completedAt: ago(MINUTE) })],
    });
    await sync(member, {
      progress: [placeOf('flow', { percent: 95, updatedAt: first })],
    });
    await sync(member, { progress: [placeOf('flow', { percent: 4 })] });

    expect((await pull(member)).progress).toMatchObject([
      { percent: 4, completedAt: first },
    ]);
  });
});

describe('sessions', () => {
  test('a sitting is one session, which grows and never shrinks', async () => {
    const member = await backend.signUp();
    const sitting = { id: randomUUID(), startedAt: ago(10 * MINUTE) };
    const after = secondsPlayed =>
      sessionOf('flow', { ...sitting, secondsPlayed });
    await sync(member, { sessions: [after(60)] });
    await sync(member, { sessions: [after(360), after(70)] });
    await sync(member, { sessions: [after(80)] });

    expect((await pull(member)).sessions).toMatchObject([
      {
        ...sitting,
        secondsPlayed: 360,
        minutes: 6,
        benefits: ['calm', 'strength'],
      },
    ]);
  });

  test('seconds are trimmed to the time that passed', async () => {
    const member = await backend.signUp();
    const honest = sessionOf('flow', { secondsPlayed: 90 });
    await sync(member, { sessions: [{ ...honest, secondsPlayed: 3600 }] });

    expect((await pull(member)).sessions).toMatchObject([{ minutes: 1.5 }]);
  });

  test.each([
    ['2027-10-31T23:30:00+01:00', 'Europe/Madrid', '2027-10-31'],
    ['2027-03-15T00:30:00-04:00', 'America/New_York', '2027-03-15'],
    ['2027-10-17T23:50:00-07:00', 'America/Los_Angeles', '2027-10-17'],
  ])(
    'one started at %s in %s stays on %s, wherever it syncs from',
    async (startedAt, timeZone, date) => {
      backend.travelTo('2027-11-02T12:00:00Z');
      const member = await backend.signUp();
      const session = sessionOf('flow', {
        startedAt,
        timeZone,
        secondsPlayed: 1800,
      });
      await sync(member, { sessions: [session] });
      await sync(member, {
        sessions: [{ ...session, timeZone: 'Asia/Tokyo' }],
      });

      expect((await pull(member)).days).toEqual({ [date]: [1, 30] });
    },
  );

  test("a zone that the server lacks goes by the phone's own date", async () => {
    const member = await backend.signUp();
    const localDate = ago(0).slice(0, 10);
    await sync(member, {
      sessions: [sessionOf('flow', { timeZone: 'America/Nueva', localDate })],
    });

    expect((await pull(member)).sessions).toMatchObject([{ localDate }]);
  });

  test('a resend does not bring back a deleted session', async () => {
    const member = await backend.signUp();
    const session = sessionOf('flow');
    const { revision } = await sync(member, { sessions: [session] });
    await sync(member, { sessions: [{ ...session, deleted: true }] });
    await sync(member, { sessions: [{ ...session, updatedAt: ago(0) }] });

    expect((await pull(member)).sessions).toEqual([]);
    const news = await pull(member, revision);
    expect(news.sessions).toMatchObject([{ deleted: true }]);
    expect(Object.values(news.days)).toEqual([[0, 0]]);
  });
});

describe('a batch', () => {
  test('each bad record is refused alone, with its reason', async () => {
    const member = await backend.signUp();
    const goal = {
      setOn: '2027-01-04',
      metric: 'sessions',
      weekStartsOn: 'mon',
      updatedAt: ago(0),
    };
    const reply = await sync(member, {
      progress: [
        null,
        placeOf('gone'),
        placeOf('flow', { percent: 101 }),
        placeOf('flow'),
      ],
      sessions: [
        sessionOf('flow', { timeZone: 'Mars/Olympus' }),
        sessionOf('flow', { id: 'a\0b' }),
        sessionOf('flow'),
      ],
      goals: [
        { ...goal, target: 15 },
        { ...goal, metric: 'minutes', target: 9 },
        { ...goal, target: 3, setOn: '2027-02-30' },
        { ...goal, target: 14 },
      ],
    });

    const outcomes = results =>
      results.map(({ status, error }) => error?.code ?? status);
    const invalid = 'invalid_input';
    expect(outcomes(reply.progress)).toEqual([
      invalid,
      'not_found',
      invalid,
      'accepted',
    ]);
    expect(outcomes(reply.sessions)).toEqual([invalid, invalid, 'accepted']);
    expect(outcomes(reply.goals)).toEqual([
      invalid,
      invalid,
      invalid,
      'accepted',
    ]);
    expect(reply.sessions[0].error.message).toContain('timeZone');
    expect(await pull(member)).toMatchObject({
      progress: [{ contentId: 'flow' }],
      sessions: [{ contentId: 'flow' }],
      goals: [{ target: 14 }],
    });
  });

  test("the same session id touches nothing of another account's", async () => {
    const [first, second] = await Promise.all([
      backend.signUp(),
      backend.signUp(),
    ]);
    const session = sessionOf('flow');
    await sync(first, { sessions: [session] });
    await sync(second, { sessions: [{ ...session, deleted: true }] });

    expect((await pull(first)).sessions).toMatchObject([{ deleted: false }]);
  });

  test("a deleted account's token writes nothing", async () => {
    const member = await backend.signUp();
    await backend.context.db.delete(users).where(eq(users.id, member.id));

    for (const batch of [
      {},
      { progress: [placeOf('flow', { percent: 100 })] },
    ]) {
      expect((await member.post('/practice/sync', batch)).status).toBe(401);
    }
  });
});

describe('a pull', () => {
  test('carries the cards of both Continue rows, then only what changed', async () => {
    const member = await backend.signUp();
    await sync(member, {
      progress: [
        placeOf('flow'),
        placeOf('essay'),
        placeOf(MANY[0], { percent: 96 }),
      ],
    });
    const first = await pull(member);
    await sync(member, {
      saves: [{ contentId: 'flow', saved: true, updatedAt: ago(0) }],
    });

    expect(first.cards.map(card => card.id)).toEqual(['flow', 'essay']);
    expect(await pull(member, first.cursor)).toMatchObject({
      fresh: false,
      more: false,
      progress: [],
      saves: [{ contentId: 'flow', saved: true }],
    });
  });

  test('starts afresh when the cursor is ahead of a restored database', async () => {
    const member = await backend.signUp();
    await sync(member, { progress: [placeOf('flow')] });

    expect(await pull(member, 1e15)).toMatchObject({
      fresh: true,
      cursor: 1,
      progress: [{ contentId: 'flow' }],
    });
  });

  test('gives a long history as day totals, and the rest in pages', async () => {
    const member = await backend.signUp();
    for (let from = 0; from < MANY.length; from += 100) {
      const ids = MANY.slice(from, from + 100);
      await sync(member, {
        progress: ids.map(id => placeOf(id)),
        sessions: ids.map((id, index) =>
          sessionOf(id, { startedAt: ago((from + index + 1) * DAY) }),
        ),
      });
    }

    let page = await pull(member);
    expect(page.sessions).toHaveLength(60);
    expect(page.progress).toHaveLength(200);
    expect(Object.keys(page.days)).toHaveLength(MANY.length);

    const sessions = [...page.sessions];
    for (let before = page.sessionsFrom; before;) {
      const { body } = await member.get(`/practice/sessions?before=${before}`);
      sessions.push(...body.items);
      before = body.next;
    }
    expect(sessions.map(session => session.contentId)).toEqual(MANY);

    const lengths = [];
    while (page.more) {
      page = await pull(member, page.cursor);
      lengths.push(page.progress.length);
    }
    expect(lengths).toEqual([1000, 100]);
  });
});
