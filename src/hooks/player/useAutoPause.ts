import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { PlaybackController } from '../../services/player/playbackController';
import { useDevice } from '../useDevice';

/** Pauses when headphones disconnect, or a deep link opens another screen over the Player. */
export const useAutoPause = ({ pause }: PlaybackController): void => {
  const { headphones } = useDevice();
  const navigation = useNavigation();
  useEffect(() => headphones.onUnplugged(pause), [headphones, pause]);
  useEffect(() => navigation.addListener('blur', pause), [navigation, pause]);
};
