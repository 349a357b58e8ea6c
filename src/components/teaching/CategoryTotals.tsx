import {
  CEU_CATEGORY_NAMES,
  type CeuTotals,
} from '@remanso/core/model/teaching';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText, Card, Fill, ProgressBar, Row, Section } from '../common';

interface Props {
  totals: CeuTotals;
}

export const CategoryTotals: FC<Props> = ({ totals }) => {
  const { t, pick } = useWords();
  return (
    <Section title={t('teaching.ledger.byCategory')}>
      <Card style={styles.card}>
        {totals.byCategory.map(({ category, hours }) => {
          const name = pick(CEU_CATEGORY_NAMES[category]);
          return (
            <View key={category} style={styles.category}>
              <Row>
                <Fill>
                  <AppText variant="label">{name}</AppText>
                </Fill>
                <AppText variant="label" tone="muted">
                  {t('teaching.hours', { hours })}
                </AppText>
              </Row>
              <ProgressBar
                label={name}
                percent={(hours * 100) / totals.totalHours}
              />
            </View>
          );
        })}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE.padding },
  category: { gap: 6 },
});
