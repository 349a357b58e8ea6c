import { afterAll, expect, test, vi } from 'vitest';
import { accountReceived } from '../../src/store/account/accountSlice';
import { recordProgress, setGoal } from '../../src/store/practice/actions';
import { remindersChanged } from '../../src/store/reminders/remindersSlice';
import { scheduleReminders } from '../../src/store/reminders/scheduleReminders';
import { sessionOf } from '../support/practice';
import { createTestStore } from '../support/store';

const WEDNESDAY = '2027-11-03T05:30:00.000Z';
const CARD = { id: 'flow', type: 'practice', format: 'video', benefits: [] };

vi.stubEnv('TZ', 'Europe/Madrid');
afterAll(() => vi.unstubAllEnvs());

/** Starts the effect on WEDNESDAY, with permission, the default schedule and a goal of 2 sessions. */
const startScheduling = ({
  language = 'en',
  entitlement = { status: 'active' },
} = {}) => {
  const replaceReminders = vi.fn(async () => {});
  const device = {
    clock: { now: () => Date.parse(WEDNESDAY) },
    crashes: { record: vi.fn() },
    reminders: { hasPermission: async () => true, replaceReminders },
  };
  const store = createTestStore({ device });
  store.dispatch(
    accountReceived({ user: { onboarded: true, language }, entitlement }),
  );
  store.dispatch(remindersChanged({ hasPermission: true }));
  store.dispatch(
    setGoal({ metric: 'sessions', target: 2, weekStartsOn: 'mon' }),
  );
  scheduleReminders(store, { device });

  return {
    store,
    replaceReminders,
    getScheduled: () => replaceReminders.mock.lastCall[0],
  };
};

const recordSession = () =>
  recordProgress({
    card: CARD,
    positionSec: 60,
    percent: 10,
    completed: false,
    session: sessionOf(CARD.id, { startedAt: WEDNESDAY }),
  });

test("meeting the goal on Wednesday cancels the rest of that week's reminders", () => {
  const { store, getScheduled } = startScheduling();
  expect(getScheduled()[0].id).toBe('practice-2027-11-03');

  store.dispatch(recordSession());
  store.dispatch(recordSession());

  expect(getScheduled()[0].id).toBe('practice-2027-11-08');
});

test('a session that leaves the goal unmet does not reschedule', () => {
  const { store, replaceReminders } = startScheduling();
  store.dispatch(recordSession());
  expect(replaceReminders).toHaveBeenCalledOnce();
});

test('disabling reminders cancels them all', () => {
  const { store, getScheduled } = startScheduling();
  store.dispatch(remindersChanged({ isEnabled: false }));
  expect(getScheduled()).toEqual([]);
});

test("a trial adds a reminder in the member's language, two days before it ends", () => {
  const { getScheduled } = startScheduling({
    language: 'es',
    entitlement: { status: 'trial', trialEndsAt: '2027-11-09T18:00:00Z' },
  });
  expect(getScheduled()).toContainEqual(
    expect.objectContaining({
      timestamp: Date.parse('2027-11-07T18:00:00Z'),
      title: 'Tu prueba gratis termina en dos días',
    }),
  );
});
