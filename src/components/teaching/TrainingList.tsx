import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useTrainingsQuery } from '../../services/teaching/TeachingService';
import { SPACE } from '../../theme';
import { AppText, EmptyNotice, Waiting } from '../common';
import { TrainingCard } from './TrainingCard';

export const TrainingList: FC = () => {
  const { t } = useWords();
  const { data: trainings, error, refetch } = useTrainingsQuery();

  if (!trainings) {
    return <Waiting error={error} onRetry={refetch} />;
  }
  if (trainings.length === 0) {
    return (
      <EmptyNotice
        icon="calendar-blank-outline"
        title={t('teaching.trainings.emptyTitle')}
        line={t('teaching.trainings.emptyLine')}
      />
    );
  }
  return (
    <View style={styles.list}>
      <AppText variant="caption" tone="muted">
        {t('teaching.trainings.checkout')}
      </AppText>
      {trainings.map(training => (
        <TrainingCard key={training.id} training={training} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACE.cards } });
