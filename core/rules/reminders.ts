import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { Week } from '../model/goals';
import type { Entitlement } from '../model/membership';
import { localDateOf } from './weeks';

/** A phone holds about 50 pending notifications. */
const DAYS_AHEAD = 28;
const TRIAL_NOTICE_DAYS = 2;

export interface ReminderSchedule {
  /** From 0, Sunday, to 6. */
  weekdays: number[];
  hours: number;
  minutes: number;
}

export const atTimeOf = (
  { hours, minutes }: ReminderSchedule,
  day: Date,
): Date => set(day, { hours, minutes, seconds: 0, milliseconds: 0 });

/** Single moments, since a repeating alarm drifts by an hour when the clocks change. */
export const practiceReminderTimes = (
  schedule: ReminderSchedule,
  { goal, met, end }: Week,
  now: number,
): Date[] =>
  Array.from({ length: goal ? DAYS_AHEAD : 0 }, (_, day) =>
    atTimeOf(schedule, addDays(now, day)),
  ).filter(
    time =>
      time.getTime() > now &&
      schedule.weekdays.includes(time.getDay()) &&
      !(met && localDateOf(time) < end),
  );

export const trialReminderTimes = (
  { status, trialEndsAt }: Entitlement,
  now: number,
): Date[] =>
  status === 'trial' && trialEndsAt
    ? [addDays(trialEndsAt, -TRIAL_NOTICE_DAYS)].filter(
        time => time.getTime() > now,
      )
    : [];
