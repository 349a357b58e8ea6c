import {
  getPracticeReminderTimes,
  getTrialReminderTime,
} from '@remanso/core/rules/reminders';
import { afterAll, describe, expect, test, vi } from 'vitest';

vi.stubEnv('TZ', 'Europe/Madrid');
afterAll(() => vi.unstubAllEnvs());

describe('getPracticeReminderTimes', () => {
  const DAILY = { weekdays: [0, 1, 2, 3, 4, 5, 6], hours: 7, minutes: 0 };
  const WEEK = {
    goal: { metric: 'sessions', target: 3 },
    met: false,
    end: '2027-11-08',
  };

  test('keeps 07:00 local time across a DST transition', () => {
    const now = Date.parse('2027-10-29T07:00+02:00');
    expect(getPracticeReminderTimes(DAILY, WEEK, now).slice(0, 3)).toEqual([
      new Date('2027-10-30T07:00+02:00'),
      new Date('2027-10-31T07:00+01:00'),
      new Date('2027-11-01T07:00+01:00'),
    ]);
  });

  test('skips the rest of the week when the goal is met on Wednesday', () => {
    const now = Date.parse('2027-11-03T06:30+01:00');
    const [firstTime] = getPracticeReminderTimes(
      DAILY,
      { ...WEEK, met: true },
      now,
    );
    expect(firstTime).toEqual(new Date('2027-11-08T07:00+01:00'));
  });

  test('returns only the selected weekdays', () => {
    const schedule = { weekdays: [0, 4], hours: 21, minutes: 30 };
    const now = Date.parse('2027-11-03T12:00Z');
    expect(getPracticeReminderTimes(schedule, WEEK, now).slice(0, 3)).toEqual([
      new Date('2027-11-04T21:30+01:00'),
      new Date('2027-11-07T21:30+01:00'),
      new Date('2027-11-11T21:30+01:00'),
    ]);
  });

  test('returns nothing without a goal', () => {
    const now = Date.parse('2027-11-03T12:00Z');
    expect(
      getPracticeReminderTimes(DAILY, { ...WEEK, goal: undefined }, now),
    ).toEqual([]);
  });
});

describe('getTrialReminderTime', () => {
  const TRIAL = { status: 'trial', trialEndsAt: '2027-11-10T18:00:00Z' };
  const TRIAL_START = Date.parse('2027-11-03T18:00Z');

  test('returns the time two days before trialEndsAt', () => {
    expect(getTrialReminderTime(TRIAL, TRIAL_START)).toEqual(
      new Date('2027-11-08T18:00Z'),
    );
  });

  test('returns null once that time has passed', () => {
    expect(
      getTrialReminderTime(TRIAL, Date.parse('2027-11-09T09:00Z')),
    ).toBeNull();
  });

  test('returns null for a paid plan', () => {
    expect(
      getTrialReminderTime({ ...TRIAL, status: 'active' }, TRIAL_START),
    ).toBeNull();
  });
});
