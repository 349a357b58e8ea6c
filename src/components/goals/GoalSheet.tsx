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
import {
  AppText,
  Button,
  Chip,
  ChoiceCard,
  FormField,
  Row,
  Sheet,
} from '../common';

const METRIC_OPTIONS = {
  sessions: { icon: 'yoga', defaultTarget: 3, presets: [2, 3, 4, 5, 7] },
  minutes: {
    icon: 'timer-outline',
    defaultTarget: 90,
    presets: [30, 60, 90, 150],
  },
} as const;

const DEFAULT_GOAL: Goal = {
  metric: 'sessions',
  target: METRIC_OPTIONS.sessions.defaultTarget,
  weekStartsOn: 'mon',
};

interface Props {
  open: boolean;
  goal?: Goal;
  onSave: (goal: Goal) => void;
  onClose: () => void;
}

export const GoalSheet: FC<Props> = ({
  open,
  goal = DEFAULT_GOAL,
  onSave,
  onClose,
}) => {
  const { t } = useWords();
  const { control, watch, setValue, reset, handleSubmit } = useForm<Goal>({
    resolver: yupResolver(goalSchema),
    values: goal,
  });
  const { metric, target, weekStartsOn } = watch();

  const setTarget = (value: number): void =>
    setValue('target', value, { shouldValidate: true });

  const handleMetricChange = (nextMetric: GoalMetric): void => {
    if (nextMetric === metric) {
      return;
    }
    setValue('metric', nextMetric);
    setTarget(
      nextMetric === goal.metric
        ? goal.target
        : METRIC_OPTIONS[nextMetric].defaultTarget,
    );
  };

  const handleClose = (): void => {
    reset(goal);
    onClose();
  };

  return (
    <Sheet
      open={open}
      title={t('practice.goal.title')}
      footer={
        <Button
          label={t('practice.goal.save')}
          onPress={handleSubmit(onSave)}
        />
      }
      onClose={handleClose}
    >
      <View
        role="radiogroup"
        aria-label={t('practice.goal.count')}
        style={styles.group}
      >
        {GOAL_METRICS.map(option => (
          <ChoiceCard
            key={option}
            icon={METRIC_OPTIONS[option].icon}
            title={t(`practice.goal.metrics.${option}`)}
            line={t(`practice.goal.metricLines.${option}`)}
            chosen={option === metric}
            onPress={() => handleMetricChange(option)}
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
          {METRIC_OPTIONS[metric].presets.map(preset => (
            <Chip
              key={preset}
              label={String(preset)}
              selected={preset === Number(target)}
              onPress={() => setTarget(preset)}
            />
          ))}
        </Row>
      </View>
      <View style={styles.group}>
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
    </Sheet>
  );
};

const styles = StyleSheet.create({ group: { gap: SPACE.chips } });
