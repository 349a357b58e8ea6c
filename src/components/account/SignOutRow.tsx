import { useState, type FC } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { signOut } from '../../store/account/signOut';
import { ListRow } from '../common';
import { RowAccessory } from '../membership/RowAccessory';

export const SignOutRow: FC = () => {
  const { t } = useWords();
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
      trailing={<RowAccessory isBusy={isSigningOut} />}
      onPress={handlePress}
    />
  );
};
