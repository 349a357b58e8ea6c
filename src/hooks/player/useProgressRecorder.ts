import { useNavigation } from '@react-navigation/native';
import type { ContentCard } from '@remanso/core/model/catalog';
import { useEffect, useState } from 'react';
import type { PlaybackController } from '../../services/player/playbackController';
import { selectIsForeground } from '../../store/connection/selectors';
import { createProgressRecorder } from '../../store/player/progressRecorder';
import { watch } from '../../store/watch';
import { useAppStore } from '../useStore';

/** Saves the position and the session during playback, on backgrounding and on exit. */
export const useProgressRecorder = (
  card: ContentCard,
  controller: PlaybackController,
): void => {
  const store = useAppStore();
  const navigation = useNavigation();
  const [{ handleEvent, saveProgress }] = useState(() =>
    store.dispatch(createProgressRecorder(card, controller)),
  );

  useEffect(() => controller.subscribe(handleEvent), [controller, handleEvent]);
  useEffect(
    () => watch(store, selectIsForeground, saveProgress),
    [store, saveProgress],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', saveProgress),
    [navigation, saveProgress],
  );
  // Play all unmounts an item without removing the screen.
  useEffect(() => saveProgress, [saveProgress]);
};
