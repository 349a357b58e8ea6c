import type { Training } from '@remanso/core/model/teaching';
import type { FC } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE, themedStyles } from '../../theme';
import { AppText, Row, Tag } from '../common';

interface Props {
  training: Training;
}

export const TrainingPrices: FC<Props> = ({
  training: { priceFull, priceTeacher, currency },
}) => {
  const styles = useStyles();
  const { t, language } = useWords();
  const discountPercent = Math.floor(
    ((priceFull - priceTeacher) * 100) / priceFull,
  );
  const formatPrice = (amount: number): string =>
    amount.toLocaleString(language, {
      style: 'currency',
      currency,
      minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
      maximumFractionDigits: 2,
    });

  return (
    <Row wrap gap={SPACE.padding} style={styles.prices}>
      <View>
        <AppText variant="caption" tone="muted">
          {t('teaching.trainings.teacherPrice')}
        </AppText>
        <AppText variant="figure" tone="brand">
          {formatPrice(priceTeacher)}
        </AppText>
      </View>
      <View>
        <AppText variant="caption" tone="muted">
          {t('teaching.trainings.fullPrice')}
        </AppText>
        <Row>
          <AppText tone="muted" style={styles.strikethrough}>
            {formatPrice(priceFull)}
          </AppText>
          {discountPercent > 0 && (
            <View>
              <Tag
                label={t('teaching.trainings.saving', {
                  percent: discountPercent,
                })}
              />
            </View>
          )}
        </Row>
      </View>
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  prices: {
    paddingTop: SPACE.cards,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  strikethrough: { lineHeight: 30, textDecorationLine: 'line-through' },
}));
