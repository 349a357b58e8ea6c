import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type FC } from 'react';
import { Keyboard } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  hasUnsavedChanges: boolean;
}

/** Asks for confirmation before the screen is removed with unsaved changes. */
export const DiscardChangesGuard: FC<Props> = ({ hasUnsavedChanges }) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const handleDiscard = (): void => {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return (
    <ConfirmSheet
      open={blockedAction !== undefined}
      title={t('common.discardTitle')}
      line={t('common.discardLine')}
      confirmLabel={t('common.discard')}
      onConfirm={handleDiscard}
      onClose={() => setBlockedAction(undefined)}
    />
  );
};
