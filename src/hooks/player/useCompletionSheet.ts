import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import type { PlaybackState } from '@remanso/core/model/playback';
import { isComplete } from '@remanso/core/rules/playback';
import { getPercentPlayed } from '@remanso/core/rules/playbackState';
import { useState } from 'react';
import type { PlaybackController } from '../../services/player/playbackController';
import { usePlaybackState } from './usePlaybackState';

interface CompletionSheetState {
  isOpen: boolean;
  exitPlayer(): void;
}

const isEligibleForSheet = (state: PlaybackState): boolean =>
  state.secondsPlayed > 0 &&
  isComplete(getPercentPlayed(state)) &&
  !state.sleepTimer &&
  !state.sleepTimerExpired;

/** Opens when the last item ends or on exit, never at 95%, which would interrupt the final rest. */
export const useCompletionSheet = (
  controller: PlaybackController,
  hasQueueEnded: boolean,
): CompletionSheetState => {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction>();
  const isEligible = usePlaybackState(controller, isEligibleForSheet);
  const isOpen = isEligible && (hasQueueEnded || exitAction !== undefined);

  usePreventRemove(isEligible && !isOpen, ({ data }) => {
    controller.pause();
    setExitAction(data.action);
  });

  return {
    isOpen,
    exitPlayer: () => navigation.dispatch(exitAction ?? CommonActions.goBack()),
  };
};
