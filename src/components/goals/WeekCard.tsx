import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { usePracticePull } from '../../hooks/practice/usePracticePull';
import { useStanding } from '../../hooks/practice/useStanding';
import { useWeekWords } from '../../hooks/practice/useWeekWords';
import { useIsTextOversized } from '../../hooks/useLayout';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import {
  AppText,
  Card,
  Fill,
  Icon,
  Row,
  Skeleton,
  Tag,
  Touchable,
} from '../common';
import { GoalRing } from './GoalRing';

interface Props {
  /** The minutes of a session that has just ended: the ring moves to take it in. */
  gainedMinutes?: number;
  onPress?: () => void;
}

export const WeekCard: FC<Props> = ({ gainedMinutes = 0, onPress }) => {
  const { t } = useWords();
  const words = useWeekWords();
  const { loaded, error } = usePracticePull();
  const { week, streaks } = useStanding();
  const isTextOversized = useIsTextOversized();
  if (!loaded) {
    // Zero totals would misreport an account whose practice failed to load.
    return error ? null : <Skeleton />;
  }

  const gain =
    week.goal?.metric === 'minutes' ? gainedMinutes : Math.sign(gainedMinutes);
  const card = (
    <Card>
      <Row wrap={isTextOversized} gap={SPACE.cards}>
        <GoalRing week={week} gain={gain} />
        <Fill style={[styles.words, isTextOversized && styles.largeWords]}>
          <AppText variant="strong">{words.nudge(week)}</AppText>
          <AppText variant="caption" tone="muted">
            {words.totals(week)}
          </AppText>
          {streaks.current > 0 && (
            <Tag
              icon="fire"
              label={t('practice.streak', { count: streaks.current })}
            />
          )}
        </Fill>
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
};

const styles = StyleSheet.create({
  words: { gap: 3 },
  largeWords: { minWidth: 190 },
});
