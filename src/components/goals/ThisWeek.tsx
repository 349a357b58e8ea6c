import type { Streaks, Week } from '@remanso/core/model/goals';
import type { FC } from 'react';
import { useWeekWords } from '../../hooks/practice/useWeekWords';
import { useIsTextOversized } from '../../hooks/useLayout';
import { useWords } from '../../hooks/useWords';
import { SPACE, themedStyles } from '../../theme';
import { AppText, Button, Card, Fill, Row, Tag } from '../common';
import { GoalRing } from './GoalRing';

interface Props {
  week: Week;
  streaks: Streaks;
  onEditGoal: () => void;
}

export const ThisWeek: FC<Props> = ({ week, streaks, onEditGoal }) => {
  const styles = useStyles();
  const { t } = useWords();
  const words = useWeekWords();
  const isTextOversized = useIsTextOversized();
  return (
    <Card style={styles.card}>
      <Row wrap={isTextOversized} gap={SPACE.padding}>
        <GoalRing large week={week} />
        <Fill style={[styles.words, isTextOversized && styles.largeWords]}>
          <AppText variant="caption" tone="muted">
            {t('practice.thisWeek')}
          </AppText>
          <AppText variant="section">{words.tally(week)}</AppText>
          <AppText variant="caption" tone="muted">
            {week.goal?.metric === 'minutes'
              ? t('practice.sessions', { count: week.sessions })
              : t('common.minutes', { count: week.minutes })}
          </AppText>
          {week.met && <Tag icon="check" label={t('practice.goal.met')} />}
        </Fill>
      </Row>
      {week.goal && (
        <Row style={styles.streaks}>
          {(['current', 'longest'] as const).map(streak => (
            <Fill key={streak} accessible>
              <AppText
                variant="section"
                tone="brand"
                centered
                maxFontSizeMultiplier={1.2}
              >
                {t('practice.weeks', { count: streaks[streak] })}
              </AppText>
              <AppText variant="caption" tone="muted" centered>
                {t(`practice.streaks.${streak}`)}
              </AppText>
            </Fill>
          ))}
        </Row>
      )}
      <Button
        kind={week.goal ? 'soft' : 'main'}
        label={t(week.goal ? 'practice.goal.change' : 'practice.goal.set')}
        onPress={onEditGoal}
      />
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  card: { gap: SPACE.padding },
  words: { gap: 3 },
  largeWords: { minWidth: 190 },
  streaks: {
    alignItems: 'flex-start',
    paddingTop: SPACE.padding,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
