import type {
  DayTotals,
  LocalDate,
  WeekStart,
} from '@remanso/core/model/goals';
import { monthGrid } from '@remanso/core/rules/weeks';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import upperFirst from 'lodash/upperFirst';
import { useState, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText, Card, Fill, IconButton, Row } from '../common';
import { CalendarDay } from './CalendarDay';

interface Props {
  days: DayTotals;
  today: LocalDate;
  firstDay?: WeekStart;
}

export const MonthCalendar: FC<Props> = ({ days, today, firstDay }) => {
  const { t, date } = useWords();
  const [monthsBack, setMonthsBack] = useState(0);
  const shown = addMonths(parseISO(today), -monthsBack);
  const month = lightFormat(shown, 'yyyy-MM');
  const weeks = monthGrid(month, firstDay);
  const practised = Object.keys(days);

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('practice.calendar.previous')}
          disabled={practised.every(day => day > month)}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Fill accessible aria-live="polite">
          <AppText variant="strong" centered>
            {upperFirst(date(shown, { month: 'long', year: 'numeric' }))}
          </AppText>
          <AppText variant="caption" tone="muted" centered>
            {t('practice.calendar.days', {
              count: practised.filter(day => day.startsWith(month)).length,
            })}
          </AppText>
        </Fill>
        <IconButton
          icon="chevron-right"
          label={t('practice.calendar.next')}
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {weeks[0]!.map(day => (
          <Fill key={day}>
            <AppText variant="tag" tone="muted" centered>
              {date(parseISO(day), { weekday: 'narrow' })}
            </AppText>
          </Fill>
        ))}
      </Row>
      {weeks.map(week => (
        <Row key={week[0]} gap={0}>
          {week.map(day => (
            <Fill key={day}>
              {day.startsWith(month) && (
                <CalendarDay day={day} totals={days[day]} today={today} />
              )}
            </Fill>
          ))}
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: SPACE.chips,
    paddingHorizontal: SPACE.chips,
    paddingTop: SPACE.cards,
  },
});
