import { useEffect, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useDerivedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Distance from a viewport edge, in points, within which a dragged row scrolls the list. */
const AUTO_SCROLL_ZONE = 64;
const MAX_SCROLL_POINTS_PER_MS = 0.9;

interface Options {
  ids: string[];
  rowHeight: number;
  headerHeight: number;
  viewportHeight: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onMove: (id: string, index: number) => void;
}

/** Its functions are worklets, for gesture callbacks on the UI thread. */
export interface DragController {
  isDragging: boolean;
  draggedId: SharedValue<string | null>;
  /** The gesture's vertical translation. */
  translationY: SharedValue<number>;
  /** The dragged row's offset from the first row. */
  draggedTop: DerivedValue<number>;
  /** The order that a drop would produce. */
  previewIds: DerivedValue<string[]>;
  startDrag: (id: string) => void;
  endDrag: (canceled: boolean) => void;
}

export const useDragToReorder = ({
  ids,
  rowHeight,
  headerHeight,
  viewportHeight,
  scrollRef,
  onMove,
}: Options): DragController => {
  const [isDragging, setIsDragging] = useState(false);
  const scrollOffset = useScrollOffset(scrollRef);
  // Holds the dropped order until `ids` catches up, so that rows do not jump back.
  const orderedIds = useSharedValue(ids);
  const draggedId = useSharedValue<string | null>(null);
  const startTop = useSharedValue(0);
  const startScrollOffset = useSharedValue(0);
  const translationY = useSharedValue(0);
  const autoScrollDistance = useSharedValue(0);
  const lastRowTop = (ids.length - 1) * rowHeight;

  const draggedTop = useDerivedValue(() =>
    clamp(
      startTop.get() + translationY.get() + autoScrollDistance.get(),
      0,
      lastRowTop,
    ),
  );
  const targetIndex = useDerivedValue(() =>
    Math.round(draggedTop.get() / rowHeight),
  );
  const previewIds = useDerivedValue(() => {
    const id = draggedId.get();
    const reorderedIds = orderedIds.get().filter(otherId => otherId !== id);
    if (id !== null) {
      reorderedIds.splice(targetIndex.get(), 0, id);
    }
    return reorderedIds;
  });

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const topInViewport =
      headerHeight +
      startTop.get() -
      startScrollOffset.get() +
      translationY.get();
    const isUpward = translationY.get() < 0;
    const edgeDistance = isUpward
      ? topInViewport
      : viewportHeight - topInViewport - rowHeight;
    const speed =
      clamp(1 - edgeDistance / AUTO_SCROLL_ZONE, 0, 1) *
      MAX_SCROLL_POINTS_PER_MS;
    const step = (isUpward ? -speed : speed) * (timeSincePreviousFrame ?? 0);
    const maxOffset = Math.max(
      startScrollOffset.get(),
      headerHeight + lastRowTop + rowHeight - viewportHeight,
    );
    const offset = clamp(
      startScrollOffset.get() + autoScrollDistance.get() + step,
      0,
      maxOffset,
    );
    autoScrollDistance.set(offset - startScrollOffset.get());
    scrollTo(scrollRef, 0, offset, false);
  }, false);

  useEffect(() => orderedIds.set(ids), [orderedIds, ids]);
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  const startDrag = (id: string): void => {
    'worklet';
    startTop.set(orderedIds.get().indexOf(id) * rowHeight);
    startScrollOffset.set(scrollOffset.get());
    translationY.set(0);
    autoScrollDistance.set(0);
    draggedId.set(id);
    scheduleOnRN(setIsDragging, true);
  };

  const endDrag = (canceled: boolean): void => {
    'worklet';
    const id = draggedId.get();
    const index = targetIndex.get();
    if (id !== null && !canceled && index !== orderedIds.get().indexOf(id)) {
      orderedIds.set(previewIds.get());
      scheduleOnRN(onMove, id, index);
    }
    draggedId.set(null);
    scheduleOnRN(setIsDragging, false);
  };

  return {
    isDragging,
    draggedId,
    translationY,
    draggedTop,
    previewIds,
    startDrag,
    endDrag,
  };
};
