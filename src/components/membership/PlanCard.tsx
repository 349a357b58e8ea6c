import { TRIAL_DAYS } from '@remanso/core/model/membership';
import { getAnnualSavingPercent } from '@remanso/core/rules/plans';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import type { PlanOffer } from '../../types/billing';
import { AppText, ChoiceCard, Row, Tag } from '../common';

interface Props {
  offer: PlanOffer;
  /** The baseline for the annual saving percentage. */
  monthlyPriceMicros?: number;
  isSelected: boolean;
  onPress: () => void;
}

export const PlanCard: FC<Props> = ({
  offer: { plan, displayPrice, priceMicros, hasTrial },
  monthlyPriceMicros,
  isSelected,
  onPress,
}) => {
  const { t } = useWords();
  const isAnnual = plan === 'annual';
  const percent =
    isAnnual && monthlyPriceMicros
      ? getAnnualSavingPercent(priceMicros, monthlyPriceMicros)
      : 0;
  const name = t(`membership.plan.${plan}`);

  return (
    <ChoiceCard
      icon={isAnnual ? 'calendar-star' : 'calendar-month-outline'}
      title={
        percent ? `${name} · ${t('membership.saving', { percent })}` : name
      }
      chosen={isSelected}
      onPress={onPress}
    >
      <Row wrap gap={6} style={styles.price}>
        <AppText variant="figure" tone={isSelected ? 'onBrand' : 'ink'}>
          {displayPrice}
        </AppText>
        <AppText variant="label" tone={isSelected ? 'onBrand' : 'muted'}>
          {t(`membership.period.${plan}`)}
        </AppText>
      </Row>
      {(hasTrial || isAnnual) && (
        <Row wrap gap={4} style={styles.tags}>
          {hasTrial && (
            <Tag label={t('membership.trial', { days: TRIAL_DAYS })} />
          )}
          {isAnnual && <Tag label={t('membership.journalBonus')} />}
        </Row>
      )}
    </ChoiceCard>
  );
};

const styles = StyleSheet.create({
  price: { alignItems: 'baseline' },
  tags: { marginTop: 4 },
});
