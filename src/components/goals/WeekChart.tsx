import type { Week } from '@remanso/core/model/goals';
import { doneIn } from '@remanso/core/rules/goals';
import { parseISO } from 'date-fns/parseISO';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { useWeekWords } from '../../hooks/practice/useWeekWords';
import { useWords } from '../../hooks/useWords';
import { FONTS, useColors } from '../../theme';
import { AppText, Card, Fill, Row } from '../common';

const HEIGHT = 148;
const TALLEST_BAR = 128;
const SHORTEST_BAR = 4;

interface Props {
  weeks: Week[];
}

/** A bar a week, in this week's unit, each under the target that it had. */
export const WeekChart: FC<Props> = ({ weeks }) => {
  const colors = useColors();
  const { t, date } = useWords();
  const words = useWeekWords();
  const metric = weeks.at(-1)!.goal?.metric ?? 'minutes';
  const targetOf = ({ goal }: Week): number =>
    goal?.metric === metric ? goal.target : 0;
  const most = Math.max(
    1,
    ...weeks.flatMap(week => [week[metric], targetOf(week)]),
  );
  const topOf = (amount: number): number =>
    HEIGHT - Math.max(SHORTEST_BAR, (TALLEST_BAR * amount) / most);
  const nameOf = (week: Week): string =>
    week === weeks.at(-1)
      ? t('practice.thisWeek')
      : date(parseISO(week.start), { day: 'numeric', month: 'short' });

  return (
    <Card>
      <AppText variant="caption" tone="muted">
        {t(`practice.goal.targets.${metric}`)}
      </AppText>
      <Row gap={0}>
        {weeks.map(week => (
          <Fill
            key={week.start}
            accessible
            role="img"
            aria-label={`${nameOf(week)}: ${week.goal ? words.tally(week) : words.totals(week)}`}
          >
            <Svg width="100%" height={HEIGHT}>
              {targetOf(week) > 0 && (
                <Line
                  x2="100%"
                  y1={topOf(targetOf(week))}
                  y2={topOf(targetOf(week))}
                  stroke={colors.outline}
                  strokeDasharray={3}
                />
              )}
              <Rect
                x="14%"
                width="72%"
                y={topOf(week[metric])}
                height={HEIGHT - topOf(week[metric])}
                rx={week[metric] > 0 ? 7 : SHORTEST_BAR / 2}
                fill={colors.brand}
                fillOpacity={week.met ? 1 : 0.3}
              />
              <Text
                x="50%"
                y={topOf(Math.max(week[metric], targetOf(week))) - 6}
                textAnchor="middle"
                fontFamily={FONTS.semiBold}
                fontSize={12}
                fill={week.met ? colors.brand : colors.muted}
              >
                {String(doneIn(week, metric))}
              </Text>
            </Svg>
          </Fill>
        ))}
      </Row>
      <Row aria-hidden style={styles.axis}>
        {[0, -1].map(index => (
          <AppText
            key={index}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.3}
          >
            {nameOf(weeks.at(index)!)}
          </AppText>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ axis: { justifyContent: 'space-between' } });
