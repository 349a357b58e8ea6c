import { useState, type FC } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { signOut } from '../../store/account/signOut';
import { useColors } from '../../theme';
import { ListRow } from '../common';

export const SignOutRow: FC = () => {
  const { t } = useWords();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const handlePress = (): void => {
    setIsSigningOut(true);
    dispatch(signOut());
  };

  return (
    <ListRow
      icon="logout"
      title={t('account.settings.signOut')}
      disabled={isSigningOut}
      trailing={
        isSigningOut && <ActivityIndicator aria-hidden color={colors.brand} />
      }
      onPress={handlePress}
    />
  );
};
