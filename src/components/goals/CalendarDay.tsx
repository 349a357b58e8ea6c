import type { DayTotals, LocalDate } from '@remanso/core/model/goals';
import { parseISO } from 'date-fns/parseISO';
import type { FC } from 'react';
import { View } from 'react-native';
import { useWeekWords } from '../../hooks/practice/useWeekWords';
import { useWords } from '../../hooks/useWords';
import { themedStyles } from '../../theme';
import { AppText } from '../common';

interface Props {
  day: LocalDate;
  today: LocalDate;
  /** Undefined for a day without practice, which screen readers skip. */
  totals?: DayTotals[LocalDate];
}

export const CalendarDay: FC<Props> = ({ day, today, totals }) => {
  const styles = useStyles();
  const { date } = useWords();
  const words = useWeekWords();
  const [sessions, minutes] = totals ?? [0, 0];
  const isToday = day === today;
  const emptyDayTone = day > today ? 'muted' : 'ink';
  return (
    <View
      accessible
      role="img"
      aria-hidden={!totals}
      aria-label={
        totals &&
        `${date(parseISO(day))}: ${words.totals({ sessions, minutes })}`
      }
      style={[styles.day, isToday && styles.today, totals && styles.filled]}
    >
      <AppText
        variant={totals || isToday ? 'label' : 'caption'}
        tone={totals ? 'onBrand' : emptyDayTone}
        maxFontSizeMultiplier={1.3}
      >
        {parseISO(day).getDate()}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  day: {
    width: 30,
    height: 30,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  today: { boxShadow: `0 0 0 2px ${colors.card}, 0 0 0 4px ${colors.brand}` },
  filled: { backgroundColor: colors.brand },
}));
