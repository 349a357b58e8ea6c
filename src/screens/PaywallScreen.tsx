import type { Plan } from '@remanso/core/model/membership';
import { useState, type FC } from 'react';
import { EmptyNotice, Note, Page, Skeleton } from '../components/common';
import { PaywallHeader } from '../components/membership/PaywallHeader';
import { PaywallIntro } from '../components/membership/PaywallIntro';
import { PlanPicker } from '../components/membership/PlanPicker';
import { PurchaseButton } from '../components/membership/PurchaseButton';
import { useMembershipSummary } from '../hooks/membership/useMembershipSummary';
import { usePaywall } from '../hooks/membership/usePaywall';
import { useWords } from '../hooks/useWords';
import type { ScreenProps } from '../navigation/screens';
import { usePlanOffersQuery } from '../services/membership/MembershipService';
import type { PlanOffer } from '../types/billing';

export const PaywallScreen: FC<ScreenProps<'Paywall'>> = ({ navigation }) => {
  const { t } = useWords();
  const summary = useMembershipSummary();
  const {
    variant,
    purchasablePlans,
    activeRequest,
    lastResult,
    submitRequest,
  } = usePaywall();
  const { data, isFetching, refetch } = usePlanOffersQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [selectedPlan, setSelectedPlan] = useState<Plan>();

  if (purchasablePlans.length === 0) {
    return (
      <Page>
        <EmptyNotice
          icon="check-decagram"
          title={t('membership.alreadyMember')}
          line={`${summary.title}\n${summary.description}`}
          action={{ label: t('common.continue'), onPress: navigation.goBack }}
        />
      </Page>
    );
  }

  const getOffer = (plan: Plan): PlanOffer | undefined =>
    data?.find(offer => offer.plan === plan);
  const offers = purchasablePlans.flatMap(plan => getOffer(plan) ?? []);
  const selectedOffer =
    offers.find(offer => offer.plan === selectedPlan) ?? offers[0];
  const isStoreUnavailable = !selectedOffer && !isFetching;

  return (
    <Page
      header={
        <PaywallHeader
          isRestoring={activeRequest === 'restore'}
          onClose={navigation.goBack}
          onRestore={() => submitRequest('restore')}
        />
      }
      footer={
        <>
          {lastResult && (
            <Note
              text={lastResult.message}
              danger={lastResult.kind === 'error'}
            />
          )}
          {selectedOffer && (
            <PurchaseButton
              offer={selectedOffer}
              isUpgrade={variant === 'upgrade'}
              isBusy={
                activeRequest !== undefined && activeRequest !== 'restore'
              }
              onPress={() => submitRequest(selectedOffer.plan)}
            />
          )}
        </>
      }
    >
      {!isStoreUnavailable && (
        <PaywallIntro headline={t(`membership.headline.${variant}`)} />
      )}
      {selectedOffer && (
        <PlanPicker
          offers={offers}
          selectedOffer={selectedOffer}
          monthlyPriceMicros={getOffer('monthly')?.priceMicros}
          onSelect={setSelectedPlan}
        />
      )}
      {!selectedOffer && isFetching && (
        <Skeleton rows={purchasablePlans.length} height={116} />
      )}
      {isStoreUnavailable && (
        <EmptyNotice
          icon="store-alert-outline"
          title={t('membership.noPlans.title')}
          line={t('membership.noPlans.description')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </Page>
  );
};
