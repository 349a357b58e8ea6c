import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { SCREENS } from '../../navigation/screens';
import { AccountService } from '../../services/account/AccountService';
import type { PlaybackController } from '../../services/player/playbackController';
import type { StreamError } from './useStream';

/** Play all skips a withdrawn item, and a locked one that has not started. Any other locked item opens the Paywall. */
export const useUnavailableItemRedirect = (
  controller: PlaybackController,
  error: StreamError | undefined,
  playNextItem: (() => void) | undefined,
): void => {
  const navigation = useNavigation();
  const refreshAccount = AccountService.usePrefetch('account', { force: true });

  const handleError = useEffectEvent(() => {
    if (error === 'not_found') {
      playNextItem?.();
    } else if (error === 'locked') {
      refreshAccount();
      if (playNextItem && controller.getState().secondsPlayed === 0) {
        playNextItem();
      } else {
        navigation.dispatch(StackActions.replace(SCREENS.paywall));
      }
    }
  });
  useEffect(() => handleError(), [error]);
};
