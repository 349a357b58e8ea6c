import { useNavigation } from '@react-navigation/native';
import { GRANTED } from '@remanso/core/model/membership';
import type { FC } from 'react';
import { useCheckout } from '../../hooks/membership/useCheckout';
import { useMembershipSummary } from '../../hooks/membership/useMembershipSummary';
import { usePurchasablePlans } from '../../hooks/membership/usePurchasablePlans';
import { useAccount } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useDevice';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { Card, ListRow, Section } from '../common';
import { JournalRow } from './JournalRow';
import { RowAccessory } from './RowAccessory';

export const MembershipSettings: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const toast = useToast();
  const openLink = useOpenLink();
  const { billing } = useDevice();
  const { status, store } = useAccount().entitlement;
  const summary = useMembershipSummary();
  const canPurchase = usePurchasablePlans().length > 0;
  const canManage = [null, GRANTED, billing.storeName].includes(store);
  const hasBillingIssue = status === 'grace';
  const { activeRequest, startCheckout } = useCheckout();
  const isRestoring = activeRequest === 'restore';

  const handleOpenPaywall = canPurchase
    ? (): void => navigation.navigate(SCREENS.paywall)
    : undefined;
  const handleManage = canManage
    ? (): void => openLink(billing.manageUrl)
    : undefined;

  const handleRestore = async (): Promise<void> => {
    const result = await startCheckout('restore');
    if (result?.kind === 'success') {
      toast.confirm(result.message);
    } else if (result) {
      toast.warn(result.message);
    }
  };

  return (
    <Section title={t('membership.title')}>
      <Card rows>
        <ListRow
          icon={hasBillingIssue ? 'credit-card-remove-outline' : 'spa-outline'}
          title={summary.title}
          line={summary.description}
          danger={hasBillingIssue}
          onPress={hasBillingIssue ? handleManage : handleOpenPaywall}
        />
        <JournalRow onUnlock={handleOpenPaywall} />
        <ListRow
          icon="storefront-outline"
          title={t('membership.manage.title')}
          line={t(
            `membership.manage.${canManage ? 'thisStore' : 'otherStore'}`,
          )}
          trailing={canManage && <RowAccessory icon="open-in-new" />}
          onPress={handleManage}
        />
        <ListRow
          icon="restore"
          title={t('membership.restore')}
          trailing={<RowAccessory isBusy={isRestoring} />}
          disabled={isRestoring}
          onPress={handleRestore}
        />
      </Card>
    </Section>
  );
};
