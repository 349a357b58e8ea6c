import type { Week } from '@remanso/core/model/goals';
import { doneIn } from '@remanso/core/rules/goals';
import { parseISO } from 'date-fns/parseISO';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useWeekWords } from '../../hooks/practice/useWeekWords';
import { useWords } from '../../hooks/useWords';
import { useColors } from '../../theme';
import { AppText, Card, Fill, Row } from '../common';
import { WeekBar } from './WeekBar';

interface Props {
  /** Oldest first, ending with the current week. */
  weeks: Week[];
}

/** Plots every week in the current goal's metric, each against the target that applied to it. */
export const WeekChart: FC<Props> = ({ weeks }) => {
  const colors = useColors();
  const { t, date } = useWords();
  const words = useWeekWords();
  const currentWeek = weeks.at(-1)!;
  const metric = currentWeek.goal?.metric ?? 'minutes';

  const getTarget = ({ goal }: Week): number =>
    goal?.metric === metric ? goal.target : 0;
  const formatWeekName = (week: Week): string =>
    week === currentWeek
      ? t('practice.thisWeek')
      : date(parseISO(week.start), { day: 'numeric', month: 'short' });
  const maxValue = Math.max(
    1,
    ...weeks.flatMap(week => [week[metric], getTarget(week)]),
  );

  return (
    <Card>
      <Row wrap style={styles.spaceBetween}>
        <AppText variant="caption" tone="muted">
          {t(`practice.goal.targets.${metric}`)}
        </AppText>
        {currentWeek.goal && (
          <Row aria-hidden gap={6}>
            <Svg width={21} height={2}>
              <Line
                x2={21}
                y1={1}
                y2={1}
                stroke={colors.outline}
                strokeDasharray={3}
              />
            </Svg>
            <AppText variant="caption" tone="muted">
              {t('practice.goal.legend')}
            </AppText>
          </Row>
        )}
      </Row>
      <Row gap={0}>
        {weeks.map(week => (
          <Fill
            key={week.start}
            accessible
            role="img"
            aria-label={`${formatWeekName(week)}: ${week.goal ? words.tally(week) : words.totals(week)}`}
          >
            <WeekBar
              value={doneIn(week, metric)}
              target={getTarget(week)}
              maxValue={maxValue}
              isGoalMet={week.met}
            />
          </Fill>
        ))}
      </Row>
      <Row aria-hidden style={styles.spaceBetween}>
        {[weeks[0]!, currentWeek].map(week => (
          <AppText
            key={week.start}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.3}
          >
            {formatWeekName(week)}
          </AppText>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  spaceBetween: { justifyContent: 'space-between' },
});
