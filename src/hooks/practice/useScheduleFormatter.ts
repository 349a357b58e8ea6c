import {
  getReminderTimeOn,
  type ReminderSchedule,
} from '@remanso/core/rules/reminders';
import { daysOfWeek } from '@remanso/core/rules/weeks';
import { parseISO } from 'date-fns/parseISO';
import upperFirst from 'lodash/upperFirst';
import { useWords } from '../useWords';
import { useStanding } from './useStanding';

export interface WeekdayOption {
  /** 0 (Sunday) to 6 (Saturday). */
  weekday: number;
  initial: string;
  shortName: string;
  longName: string;
}

interface ScheduleFormatter {
  /** Ordered from the first day of the member's week. */
  weekdayOptions: WeekdayOption[];
  formatTime(schedule: ReminderSchedule): string;
  /** For example, "Mon, Wed, Fri · 8:00 AM". */
  formatSchedule(schedule: ReminderSchedule): string;
}

export const useScheduleFormatter = (): ScheduleFormatter => {
  const { t, date } = useWords();
  const { today, week } = useStanding();
  const weekdayOptions = daysOfWeek(today, week.goal?.weekStartsOn)
    .map(localDate => parseISO(localDate))
    .map(day => ({
      weekday: day.getDay(),
      initial: date(day, { weekday: 'narrow' }),
      shortName: date(day, { weekday: 'short' }),
      longName: date(day, { weekday: 'long' }),
    }));

  const formatTime = (schedule: ReminderSchedule): string =>
    date(getReminderTimeOn(schedule, parseISO(today)), {
      hour: 'numeric',
      minute: '2-digit',
    });

  const formatSchedule = (schedule: ReminderSchedule): string => {
    const dayNames = weekdayOptions
      .filter(option => schedule.weekdays.includes(option.weekday))
      .map(option => option.shortName);
    if (dayNames.length === 0) {
      return t('practice.reminders.noDays');
    }
    const days =
      dayNames.length === weekdayOptions.length
        ? t('practice.reminders.everyDay')
        : upperFirst(dayNames.join(', '));
    return `${days} · ${formatTime(schedule)}`;
  };

  return { weekdayOptions, formatTime, formatSchedule };
};
