import type { ContentCard } from '@remanso/core/model/catalog';
import type { SleepTimer } from '@remanso/core/model/playback';
import { resumeAt } from '@remanso/core/rules/playback';
import { createPlaybackState } from '@remanso/core/rules/playbackState';
import inRange from 'lodash/inRange';
import { useState } from 'react';
import {
  createPlaybackController,
  type PlaybackController,
} from '../../services/player/playbackController';
import { selectProgress } from '../../store/practice/selectors';
import { useCardWords } from '../catalog/useCardWords';
import { useDevice } from '../useDevice';
import { useAppStore } from '../useStore';

/** Creates the controller for `card`, at `startSec` or else at the saved position. */
export const usePlaybackController = (
  card: ContentCard,
  startSec: number | undefined,
  sleepTimer: SleepTimer | null,
): PlaybackController => {
  const { clock } = useDevice();
  const store = useAppStore();
  const durationSec = useCardWords().durationSec(card);
  const [controller] = useState(() => {
    const requestedSec =
      startSec ?? resumeAt(selectProgress(store.getState(), card.id));
    // A deep link, or a longer recording in the other language, can exceed the duration.
    const positionSec = inRange(requestedSec, durationSec) ? requestedSec : 0;
    return createPlaybackController(
      clock,
      createPlaybackState({ positionSec, durationSec, sleepTimer }),
    );
  });
  return controller;
};
