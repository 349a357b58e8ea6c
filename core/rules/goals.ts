import type { Benefit } from '../model/catalog';
import type {
  DayTotals,
  GoalMetric,
  Streaks,
  Week,
  WeekSpan,
} from '../model/goals';
import type { PracticeSession } from '../model/practice';
import { toTenths } from './practice';

export const dayTotalsOf = (sessions: PracticeSession[]): DayTotals => {
  const days: DayTotals = {};
  for (const { localDate, minutes } of sessions) {
    const [count, total] = days[localDate] ?? [0, 0];
    days[localDate] = [count + 1, toTenths(total + minutes)];
  }
  return days;
};

export const tallyWeeks = (spans: WeekSpan[], days: DayTotals): Week[] => {
  const dates = Object.keys(days).sort();
  let next = 0;
  return spans.map(span => {
    const done = { sessions: 0, minutes: 0 };
    while (next < dates.length && dates[next]! < span.end) {
      const date = dates[next++]!;
      if (date >= span.start) {
        const [sessions, minutes] = days[date]!;
        done.sessions += sessions;
        done.minutes = toTenths(done.minutes + minutes);
      }
    }
    const { goal } = span;
    return {
      ...span,
      ...done,
      met: !!goal && done[goal.metric] >= goal.target,
    };
  });
};

/** The last week is unfinished: it can add to a streak, but not break one. */
export const streaksOf = (weeks: Week[]): Streaks => {
  const streaks = { current: 0, longest: 0 };
  for (const { met } of weeks.at(-1)?.met ? weeks : weeks.slice(0, -1)) {
    streaks.current = met ? streaks.current + 1 : 0;
    streaks.longest = Math.max(streaks.longest, streaks.current);
  }
  return streaks;
};

/** Most minutes first. A session's minutes split evenly between its benefits. */
export const minutesByBenefit = (
  sessions: PracticeSession[],
): [Benefit, number][] => {
  const totals = new Map<Benefit, number>();
  for (const { benefits, minutes } of sessions) {
    for (const benefit of benefits) {
      totals.set(
        benefit,
        (totals.get(benefit) ?? 0) + minutes / benefits.length,
      );
    }
  }
  return [...totals].sort(([, a], [, b]) => b - a);
};

/** In whole sessions or minutes, never rounded up into the target. */
export const doneIn = (
  week: Week,
  metric: GoalMetric = week.goal?.metric ?? 'sessions',
): number => Math.floor(week[metric]);
