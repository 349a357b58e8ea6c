import type { Headphones } from '../types/device';
import AudioRoute from './specs/NativeAudioRoute';

/** The module exists on Android only: on iOS, expo-audio pauses by itself. */
export const headphones: Headphones = {
  onUnplugged(listener) {
    const subscription = AudioRoute?.onBecomingNoisy(listener);
    return () => subscription?.remove();
  },
};
