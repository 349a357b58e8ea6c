import { TRIAL_DAYS } from '@remanso/core/model/membership';
import { addDays } from 'date-fns/addDays';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { useWords } from '../../hooks/useWords';
import type { PlanOffer } from '../../types/billing';
import { AppText, Button } from '../common';

interface Props {
  offer: PlanOffer;
  isUpgrade: boolean;
  isBusy: boolean;
  onPress: () => void;
}

/** The Paywall's main button, with the amount and date of the first charge. */
export const PurchaseButton: FC<Props> = ({
  offer,
  isUpgrade,
  isBusy,
  onPress,
}) => {
  const { t, date } = useWords();
  const { clock } = useDevice();
  const paidAction = isUpgrade ? 'upgrade' : 'subscribe';
  const action = offer.hasTrial ? 'trial' : paidAction;
  const trialEnd = addDays(clock.now(), TRIAL_DAYS);
  return (
    <>
      <Button
        label={t(`membership.purchase.${action}`)}
        busy={isBusy}
        style={styles.button}
        onPress={onPress}
      />
      <AppText variant="caption" centered>
        {t(`membership.firstCharge.${offer.hasTrial ? 'trial' : 'today'}`, {
          price: offer.displayPrice,
          period: t(`membership.period.${offer.plan}`),
          date: date(trialEnd, { day: 'numeric', month: 'long' }),
        })}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  button: { marginVertical: 4 },
});
