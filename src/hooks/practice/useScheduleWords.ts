import { atTimeOf, type ReminderSchedule } from '@remanso/core/rules/reminders';
import { daysOfWeek } from '@remanso/core/rules/weeks';
import { parseISO } from 'date-fns/parseISO';
import upperFirst from 'lodash/upperFirst';
import { useWords } from '../useWords';
import { useStanding } from './useStanding';

interface ScheduleWords {
  /** In the order of the member's week. */
  weekdays: { weekday: number; name: string }[];
  time(schedule: ReminderSchedule): string;
  /** "Mon, Wed, Fri · 8:00 AM" */
  summary(schedule: ReminderSchedule): string;
}

export const useScheduleWords = (): ScheduleWords => {
  const { t, date } = useWords();
  const { today, week } = useStanding();
  const weekdays = daysOfWeek(today, week.goal?.weekStartsOn).map(day => ({
    weekday: parseISO(day).getDay(),
    name: upperFirst(date(parseISO(day), { weekday: 'short' })),
  }));
  const time = (schedule: ReminderSchedule): string =>
    date(atTimeOf(schedule, parseISO(today)), {
      hour: 'numeric',
      minute: '2-digit',
    });

  return {
    weekdays,
    time,
    summary(schedule) {
      const names = weekdays
        .filter(({ weekday }) => schedule.weekdays.includes(weekday))
        .map(({ name }) => name);
      if (names.length === 0) {
        return t('practice.reminders.noDays');
      }
      const everyDay = names.length === weekdays.length;
      return `${everyDay ? t('practice.reminders.everyDay') : names.join(', ')} · ${time(schedule)}`;
    },
  };
};
