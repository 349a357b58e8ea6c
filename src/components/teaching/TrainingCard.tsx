import type { Training } from '@remanso/core/model/teaching';
import { printedDay } from '@remanso/core/rules/printedDay';
import type { FC } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { Facts, type Fact } from '../catalog/Facts';
import { AppText, Button, Card } from '../common';
import { TrainingPrices } from './TrainingPrices';

interface Props {
  training: Training;
}

export const TrainingCard: FC<Props> = ({ training }) => {
  const { t, pick, language } = useWords();
  const openLink = useOpenLink();
  const { startsOn, ceuHours } = training;
  const title = pick(training.title);
  const description = pick(training.description);
  const facts: Fact[] = [
    ['calendar-blank-outline', startsOn ? printedDay(startsOn, language) : ''],
    ['map-marker-outline', training.place],
    [
      'school-outline',
      ceuHours ? t('learning.ceuHours', { count: ceuHours }) : '',
    ],
  ];

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <Facts facts={facts.filter(([, text]) => text)} />
      {!!description && <AppText>{description}</AppText>}
      <TrainingPrices training={training} />
      {!training.buyHiddenOn.includes(Platform.OS) && (
        <Button
          icon="open-in-new"
          label={t('teaching.trainings.buy')}
          accessibilityHint={t('teaching.trainings.checkout')}
          onPress={() => openLink(training.checkoutUrl)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: SPACE.cards } });
