import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import type { Week } from '../model/goals';
import type { Entitlement } from '../model/membership';
import { localDateOf } from './weeks';

/** Keeps a daily schedule under Android's limit of 50 pending triggers. */
const SCHEDULED_DAY_COUNT = 42;
const TRIAL_NOTICE_DAYS = 2;

export interface ReminderSchedule {
  /** 0 (Sunday) to 6 (Saturday). */
  weekdays: number[];
  hours: number;
  minutes: number;
}

/** Returns the schedule's local time of day on the date of `day`. */
export const getReminderTimeOn = (
  { hours, minutes }: ReminderSchedule,
  day: Date,
): Date => set(day, { hours, minutes, seconds: 0, milliseconds: 0 });

/** Returns one-off times, because a repeating alarm shifts by an hour at a DST transition. */
export const getPracticeReminderTimes = (
  schedule: ReminderSchedule,
  currentWeek: Week,
  now: number,
): Date[] => {
  if (!currentWeek.goal) {
    return [];
  }
  const firstDate = currentWeek.met ? currentWeek.end : localDateOf(now);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
    getReminderTimeOn(schedule, addDays(now, dayOffset)),
  ).filter(
    time =>
      time.getTime() > now &&
      localDateOf(time) >= firstDate &&
      schedule.weekdays.includes(time.getDay()),
  );
};

/** Returns null outside a trial, or once the reminder time has passed. */
export const getTrialReminderTime = (
  { status, trialEndsAt }: Entitlement,
  now: number,
): Date | null => {
  if (status !== 'trial' || !trialEndsAt) {
    return null;
  }
  const time = addDays(trialEndsAt, -TRIAL_NOTICE_DAYS);
  return time.getTime() > now ? time : null;
};
