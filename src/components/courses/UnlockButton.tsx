import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { Button } from '../common';

export const UnlockButton: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Button
      icon="lock"
      label={t('learning.unlock')}
      onPress={() => navigation.navigate(SCREENS.paywall)}
    />
  );
};
