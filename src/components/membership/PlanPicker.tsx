import type { Plan } from '@remanso/core/model/membership';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import type { PlanOffer } from '../../types/billing';
import { AppText } from '../common';
import { LegalLinks } from './LegalLinks';
import { PlanCard } from './PlanCard';

interface Props {
  offers: PlanOffer[];
  selectedOffer: PlanOffer;
  monthlyPriceMicros?: number;
  onSelect: (plan: Plan) => void;
}

/** The plan cards, followed by the renewal terms of `selectedOffer`. */
export const PlanPicker: FC<Props> = ({
  offers,
  selectedOffer,
  monthlyPriceMicros,
  onSelect,
}) => {
  const { t } = useWords();
  return (
    <View>
      <View
        role="radiogroup"
        aria-label={t('membership.plans')}
        style={styles.cards}
      >
        {offers.map(offer => (
          <PlanCard
            key={offer.plan}
            offer={offer}
            monthlyPriceMicros={monthlyPriceMicros}
            isSelected={offer === selectedOffer}
            onPress={() => onSelect(offer.plan)}
          />
        ))}
      </View>
      <AppText variant="caption" tone="muted" centered>
        {t('membership.renewalTerms', {
          price: selectedOffer.displayPrice,
          period: t(`membership.period.${selectedOffer.plan}`),
        })}
      </AppText>
      <LegalLinks />
    </View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: SPACE.cards, marginBottom: SPACE.padding },
});
