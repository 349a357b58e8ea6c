import type { LocalDate } from '@remanso/core/model/goals';
import { daysAfter } from '@remanso/core/rules/weeks';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import upperFirst from 'lodash/upperFirst';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useStanding } from '../../hooks/practice/useStanding';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText, Fill, Row } from '../common';

interface Props {
  day: LocalDate;
}

export const DayHeading: FC<Props> = ({ day }) => {
  const { t, date } = useWords();
  const { today, days } = useStanding();
  const name =
    {
      [today]: t('practice.history.today'),
      [daysAfter(today, -1)]: t('practice.history.yesterday'),
    }[day] ??
    date(parseISO(day), {
      weekday: 'long',
      day: 'numeric',
      month: 'short',
      year: isSameYear(parseISO(day), parseISO(today)) ? undefined : 'numeric',
    });

  return (
    <Row style={styles.heading}>
      <Fill>
        <AppText role="heading" variant="strong">
          {upperFirst(name)}
        </AppText>
      </Fill>
      <AppText variant="caption" tone="muted">
        {t('common.minutes', { count: days[day]?.[1] ?? 0 })}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.chips },
});
