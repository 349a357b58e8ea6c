import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useAccount, useIsMember } from '../../hooks/useAccount';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { Card, ListRow } from '../common';

export const JoinInvite: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const offer = useAccount().entitlement.status === 'none' ? 'join' : 'rejoin';
  if (useIsMember()) {
    return null;
  }
  return (
    <Card rows>
      <ListRow
        icon="lock-open-variant-outline"
        title={t(`home.${offer}`)}
        line={t(`home.${offer}Line`)}
        onPress={() => navigation.navigate(SCREENS.paywall)}
      />
    </Card>
  );
};
