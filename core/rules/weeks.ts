import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import type {
  LocalDate,
  WeeklyGoal,
  WeekSpan,
  WeekStart,
} from '../model/goals';

export const CHART_WEEKS = 8;

/** The date of a moment, in the zone that the code runs in. */
export const localDateOf = (time: Date | number | string): LocalDate =>
  formatISO(time, { representation: 'date' });

export const daysAfter = (date: LocalDate, days: number): LocalDate =>
  localDateOf(addDays(parseISO(date), days));

export const weekStartOf = (
  date: LocalDate,
  firstDay: WeekStart = 'mon',
): LocalDate =>
  localDateOf(
    startOfWeek(parseISO(date), { weekStartsOn: firstDay === 'mon' ? 1 : 0 }),
  );

/** Seven days on, or six or eight when the week began on the other first day. */
const endOfWeekFrom = (start: LocalDate, firstDay?: WeekStart): LocalDate =>
  weekStartOf(daysAfter(start, 8), firstDay);

/**
 * The weeks from the first goal to today, and at least the chart's, each with
 * the goal in force. Each starts where the last ended, so a day is in exactly one.
 */
export const weekSpans = (
  goals: WeeklyGoal[],
  today: LocalDate,
): WeekSpan[] => {
  const changes = [...goals].sort((a, b) => (a.setOn < b.setOn ? -1 : 1));
  const [first] = changes;
  const chartStart = daysAfter(today, -7 * CHART_WEEKS);
  const spans: WeekSpan[] = [];
  let goal: WeeklyGoal | undefined;
  let start = weekStartOf(
    first && first.setOn < chartStart ? first.setOn : chartStart,
    first?.weekStartsOn,
  );

  while (start <= today) {
    let end = endOfWeekFrom(start, (goal ?? first)?.weekStartsOn);
    while (changes[0] && changes[0].setOn < end) {
      goal = changes.shift()!;
      const movedEnd = endOfWeekFrom(start, goal.weekStartsOn);
      // A change never closes the week in which it is made.
      end = movedEnd > goal.setOn ? movedEnd : end;
    }
    spans.push({ start, end, goal });
    start = end;
  }
  return spans;
};

export const daysOfWeek = (
  date: LocalDate,
  firstDay?: WeekStart,
): LocalDate[] =>
  Array.from({ length: 7 }, (_, day) =>
    daysAfter(weekStartOf(date, firstDay), day),
  );

/** The whole weeks that cover a month such as 2027-01. */
export const monthGrid = (month: string, firstDay?: WeekStart): LocalDate[][] =>
  Array.from({ length: 6 }, (_, week) =>
    daysOfWeek(daysAfter(`${month}-01`, 7 * week), firstDay),
  ).filter(week => week.some(day => day.startsWith(month)));
