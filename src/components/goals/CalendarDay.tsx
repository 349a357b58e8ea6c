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
  totals?: DayTotals[LocalDate];
  isToday: boolean;
}

/** A screen reader meets only the days that have practice. */
export const CalendarDay: FC<Props> = ({ day, totals, isToday }) => {
  const styles = useStyles();
  const { date } = useWords();
  const words = useWeekWords();
  const [sessions, minutes] = totals ?? [0, 0];
  return (
    <View
      accessible
      role="img"
      aria-hidden={!totals}
      aria-label={
        totals &&
        `${date(parseISO(day))}: ${words.totals({ sessions, minutes })}`
      }
      style={[styles.day, isToday && styles.today, totals && styles.practised]}
    >
      <AppText
        variant={totals || isToday ? 'label' : 'caption'}
        tone={totals ? 'onBrand' : 'ink'}
        maxFontSizeMultiplier={1.3}
      >
        {parseISO(day).getDate()}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  day: {
    width: 32,
    height: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
  today: { boxShadow: `0 0 0 2px ${colors.card}, 0 0 0 4px ${colors.brand}` },
  practised: { backgroundColor: colors.brand },
}));
