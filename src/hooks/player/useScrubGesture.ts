import type { PlaybackState } from '@remanso/core/model/playback';
import { useState } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PlaybackController } from '../../services/player/playbackController';
import { usePlayerEvents } from './usePlayerEvents';

interface ScrubGesture {
  gesture: PanGesture;
  /** The caller sets it on layout. */
  trackWidth: SharedValue<number>;
  /** From 0 to 1: the drag position during a drag, otherwise the playback position. */
  fraction: DerivedValue<number>;
  dragPositionSec: number | null;
}

const getPlayedFraction = (state: PlaybackState): number =>
  Math.min(1, state.positionSec / state.durationSec);

/** Tracks playback and the drag on the UI thread, and seeks on release. */
export const useScrubGesture = (
  controller: PlaybackController,
): ScrubGesture => {
  const trackWidth = useSharedValue(0);
  const playedFraction = useSharedValue(
    getPlayedFraction(controller.getState()),
  );
  const dragFraction = useSharedValue<number | null>(null);
  const fraction = useDerivedValue(
    () => dragFraction.get() ?? playedFraction.get(),
  );
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  usePlayerEvents(controller, (_event, state) =>
    playedFraction.set(getPlayedFraction(state)),
  );

  const toPositionSec = (value: number): number =>
    Math.round(value * controller.getState().durationSec);
  const previewPosition = (value: number): void =>
    setDragPositionSec(toPositionSec(value));
  const handleRelease = (value: number | null): void => {
    if (value !== null) {
      controller.seekTo(toPositionSec(value));
    }
    dragFraction.set(null);
    setDragPositionSec(null);
  };
  const handleDrag = ({ x }: { x: number }): void => {
    'worklet';
    const value = clamp(x / trackWidth.get(), 0, 1);
    dragFraction.set(value);
    scheduleOnRN(previewPosition, value);
  };
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: handleDrag,
    onUpdate: handleDrag,
    onFinalize: () => {
      'worklet';
      scheduleOnRN(handleRelease, dragFraction.get());
    },
  });

  return { gesture, trackWidth, fraction, dragPositionSec };
};
