import type { CeuTotals } from '@remanso/core/model/teaching';
import type { FC } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { RADII, SHADOWS, SPACE, themedStyles } from '../../theme';
import { AppText, Fill, IconDisc, Row } from '../common';

interface Props {
  totals: CeuTotals;
}

export const LedgerTotals: FC<Props> = ({ totals: { totalHours, byYear } }) => {
  const styles = useStyles();
  const { t, language } = useWords();
  return (
    <View style={styles.card}>
      <Row>
        <Fill role="group" aria-label={t('teaching.ledger.total')}>
          <AppText variant="label" tone="onBrand">
            {t('teaching.ledger.total')}
          </AppText>
          <AppText variant="brand" tone="onBrand">
            {totalHours.toLocaleString(language)}
          </AppText>
        </Fill>
        <IconDisc name="school" size={56} />
      </Row>
      {byYear.length > 0 && (
        <Row
          wrap
          role="group"
          aria-label={t('teaching.ledger.byYear')}
          gap={32}
          style={styles.years}
        >
          {byYear.map(({ year, hours }) => (
            <View key={year}>
              <AppText variant="caption" tone="onBrand">
                {year}
              </AppText>
              <AppText variant="section" tone="onBrand">
                {t('teaching.hours', { hours })}
              </AppText>
            </View>
          ))}
        </Row>
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    gap: SPACE.cards,
    padding: SPACE.gutter,
    borderRadius: RADII.hero,
    backgroundColor: colors.brand,
    boxShadow: SHADOWS.glow,
  },
  years: {
    paddingTop: SPACE.cards,
    borderTopWidth: 1,
    borderColor: `${colors.onBrand}40`,
  },
}));
