import type { Week } from '@remanso/core/model/goals';
import { doneIn } from '@remanso/core/rules/goals';
import { useWords } from '../useWords';

interface WeekWords {
  /** "2 sessions · 35 min" */
  totals(done: Pick<Week, 'sessions' | 'minutes'>): string;
  /** "2 of 3 sessions" */
  tally(week: Week): string;
  /** "One more session this week" */
  nudge(week: Week): string;
}

export const useWeekWords = (): WeekWords => {
  const { t } = useWords();
  return {
    totals: ({ sessions, minutes }) =>
      `${t('practice.sessions', { count: sessions })} · ${t('common.minutes', { count: minutes })}`,
    tally: week =>
      week.goal
        ? t(`practice.tally.${week.goal.metric}`, {
            done: doneIn(week),
            count: week.goal.target,
          })
        : t('practice.sessions', { count: week.sessions }),
    nudge(week) {
      if (!week.goal) {
        return t('practice.goal.set');
      }
      return week.met
        ? t('practice.goal.met')
        : t(`practice.left.${week.goal.metric}`, {
            count: week.goal.target - doneIn(week),
          });
    },
  };
};
