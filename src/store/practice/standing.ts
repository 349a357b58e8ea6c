import { createSelector } from '@reduxjs/toolkit';
import type { Benefit } from '@remanso/core/model/catalog';
import type {
  DayTotals,
  LocalDate,
  Streaks,
  Week,
} from '@remanso/core/model/goals';
import {
  dayTotalsOf,
  minutesByBenefit,
  streaksOf,
  tallyWeeks,
} from '@remanso/core/rules/goals';
import { CHART_WEEKS, localDateOf, weekSpans } from '@remanso/core/rules/weeks';
import pickBy from 'lodash/pickBy';
import type { RootState } from '../types';
import { selectClockOffset, selectGoals, selectSessions } from './selectors';

/** All that the ring and the Progress screen show. */
export interface Standing {
  today: LocalDate;
  week: Week;
  /** The chart's weeks, ending with this one. */
  weeks: Week[];
  streaks: Streaks;
  days: DayTotals;
  /** Minutes in the chart's weeks. */
  benefits: [Benefit, number][];
}

export const selectSessionsFrom = (state: RootState): LocalDate =>
  state.practice.recent.sessionsFrom;

const selectRecentSessions = createSelector(
  selectSessions,
  selectSessionsFrom,
  (sessions, from) =>
    sessions.filter(({ deleted, localDate }) => !deleted && localDate >= from),
);

const selectEarlierDays = createSelector(
  (state: RootState) => state.practice.archive.days,
  (state: RootState) => state.practice.recent.days,
  selectSessionsFrom,
  (archive, recent, from) =>
    pickBy(
      { ...archive, ...recent },
      ([sessions], date) => sessions > 0 && date < from,
    ),
);

const selectToday = (state: RootState, phoneTime: number): LocalDate =>
  localDateOf(phoneTime + selectClockOffset(state));

const selectSpans = createSelector(selectGoals, selectToday, weekSpans);

export const selectStanding = createSelector(
  selectRecentSessions,
  selectEarlierDays,
  selectSpans,
  selectToday,
  (sessions, earlierDays, spans, today): Standing => {
    const days = { ...earlierDays, ...dayTotalsOf(sessions) };
    const allWeeks = tallyWeeks(spans, days);
    const weeks = allWeeks.slice(-CHART_WEEKS);
    return {
      today,
      week: weeks.at(-1)!,
      weeks,
      streaks: streaksOf(allWeeks),
      days,
      benefits: minutesByBenefit(
        sessions.filter(session => session.localDate >= weeks[0]!.start),
      ),
    };
  },
);
