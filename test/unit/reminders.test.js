import {
  practiceReminderTimes,
  trialReminderTimes,
} from '@remanso/core/rules/reminders';
import { afterAll, expect, test, vi } from 'vitest';

const DAILY = { weekdays: [0, 1, 2, 3, 4, 5, 6], hours: 7, minutes: 0 };
const WEEK = {
  goal: { metric: 'sessions', target: 3 },
  met: false,
  end: '2027-11-08',
};

vi.stubEnv('TZ', 'Europe/Madrid');
afterAll(() => vi.unstubAllEnvs());

const firstThree = (schedule, week, now) =>
  practiceReminderTimes(schedule, week, Date.parse(now)).slice(0, 3);
const times = (...texts) => texts.map(text => new Date(text));

test('a reminder stays at 07:00 when the clocks go back', () => {
  expect(firstThree(DAILY, WEEK, '2027-10-29T07:00+02:00')).toEqual(
    times(
      '2027-10-30T07:00+02:00',
      '2027-10-31T07:00+01:00',
      '2027-11-01T07:00+01:00',
    ),
  );
});

test('a goal met on Wednesday silences the rest of that week', () => {
  const [next] = firstThree(
    DAILY,
    { ...WEEK, met: true },
    '2027-11-03T06:30+01:00',
  );
  expect(next).toEqual(new Date('2027-11-08T07:00+01:00'));
});

test('only the chosen days have one, and none without a goal', () => {
  const schedule = { weekdays: [0, 4], hours: 21, minutes: 30 };
  expect(firstThree(schedule, WEEK, '2027-11-03T12:00Z')).toEqual(
    times(
      '2027-11-04T21:30+01:00',
      '2027-11-07T21:30+01:00',
      '2027-11-11T21:30+01:00',
    ),
  );
  expect(
    firstThree(schedule, { ...WEEK, goal: undefined }, '2027-11-03T12:00Z'),
  ).toEqual([]);
});

test('a trial gives notice two days before it ends, while that is still ahead', () => {
  const trial = { status: 'trial', trialEndsAt: '2027-11-10T18:00:00Z' };
  const now = Date.parse('2027-11-03T18:00Z');
  expect(trialReminderTimes(trial, now)).toEqual(times('2027-11-08T18:00Z'));
  expect(trialReminderTimes(trial, Date.parse('2027-11-09T09:00Z'))).toEqual(
    [],
  );
  expect(trialReminderTimes({ ...trial, status: 'active' }, now)).toEqual([]);
});
