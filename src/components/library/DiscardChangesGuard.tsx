import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type FC } from 'react';
import { Keyboard } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { ConfirmSheet } from '../common';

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
      title={t('library.form.discardTitle')}
      line={t('library.form.discardLine')}
      confirmLabel={t('library.form.discard')}
      onConfirm={handleDiscard}
      onClose={() => setBlockedAction(undefined)}
    />
  );
};
