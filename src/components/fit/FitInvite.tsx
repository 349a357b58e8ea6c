import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { Card, ListRow } from '../common';

export const FitInvite: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Card rows>
      <ListRow
        icon="timer-sand"
        title={t('home.fit.title')}
        line={t('home.fit.line')}
        onPress={() => navigation.navigate(SCREENS.fit)}
      />
    </Card>
  );
};
