import { yupResolver } from '@hookform/resolvers/yup';
import {
  GOAL_METRICS,
  GOAL_RANGES,
  WEEK_STARTS,
  type Goal,
  type GoalMetric,
} from '@remanso/core/model/goals';
import { goalSchema } from '@remanso/core/validation/practice';
import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText, Button, Chip, ChoiceCard, FormField, Row } from '../common';

const METRICS = {
  sessions: { icon: 'yoga', usual: 3, offered: [2, 3, 5, 7] },
  minutes: { icon: 'timer-outline', usual: 90, offered: [30, 60, 90, 150] },
} as const;

const FIRST_GOAL: Goal = {
  metric: 'sessions',
  target: METRICS.sessions.usual,
  weekStartsOn: 'mon',
};

interface Props {
  goal?: Goal;
  onSave: (goal: Goal) => void;
}

export const GoalForm: FC<Props> = ({ goal = FIRST_GOAL, onSave }) => {
  const { t } = useWords();
  const { control, watch, setValue, handleSubmit } = useForm<Goal>({
    resolver: yupResolver(goalSchema),
    defaultValues: goal,
  });
  const { metric, target, weekStartsOn } = watch();

  const setTarget = (value: number): void =>
    setValue('target', value, { shouldValidate: true });

  const handleMetric = (chosen: GoalMetric): void => {
    if (chosen !== metric) {
      setValue('metric', chosen);
      setTarget(chosen === goal.metric ? goal.target : METRICS[chosen].usual);
    }
  };

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('practice.goal.count')}
        style={styles.group}
      >
        {GOAL_METRICS.map(option => (
          <ChoiceCard
            key={option}
            icon={METRICS[option].icon}
            title={t(`practice.goal.metrics.${option}`)}
            line={t(`practice.goal.metricLines.${option}`)}
            chosen={option === metric}
            onPress={() => handleMetric(option)}
          />
        ))}
      </View>
      <View style={styles.group}>
        <FormField
          control={control}
          name="target"
          label={t(`practice.goal.targets.${metric}`)}
          invalidText={t('practice.goal.range', GOAL_RANGES[metric])}
          inputMode="numeric"
          selectTextOnFocus
        />
        <Row wrap>
          {METRICS[metric].offered.map(value => (
            <Chip
              key={value}
              label={String(value)}
              selected={value === Number(target)}
              onPress={() => setTarget(value)}
            />
          ))}
        </Row>
      </View>
      <View>
        <AppText variant="label">{t('practice.goal.firstDay')}</AppText>
        <Row wrap role="radiogroup" aria-label={t('practice.goal.firstDay')}>
          {WEEK_STARTS.map(day => (
            <Chip
              key={day}
              role="radio"
              label={t(`practice.goal.firstDays.${day}`)}
              selected={day === weekStartsOn}
              onPress={() => setValue('weekStartsOn', day)}
            />
          ))}
        </Row>
      </View>
      <AppText variant="caption" tone="muted">
        {t('practice.goal.applies')}
      </AppText>
      <Button label={t('practice.goal.save')} onPress={handleSubmit(onSave)} />
    </>
  );
};

const styles = StyleSheet.create({ group: { gap: SPACE.chips } });
