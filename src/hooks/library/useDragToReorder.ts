import { useEffect, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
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
  scrollOffset: SharedValue<number>;
  onMove: (id: string, index: number) => void;
}

/** Its functions are worklets, for gesture callbacks on the UI thread. */
export interface DragController {
  isDragging: boolean;
  draggedId: SharedValue<string | null>;
  /** The dragged row's offset from the first row. */
  draggedTop: SharedValue<number>;
  /** The displayed order. It runs ahead of `ids` during a drag and just after a drop. */
  previewIds: SharedValue<string[]>;
  startDrag: (id: string) => void;
  moveDrag: (translationY: number) => void;
  endDrag: (id: string, canceled: boolean) => void;
}

export const useDragToReorder = ({
  ids,
  rowHeight,
  headerHeight,
  viewportHeight,
  scrollRef,
  scrollOffset,
  onMove,
}: Options): DragController => {
  const [isDragging, setIsDragging] = useState(false);
  const previewIds = useSharedValue(ids);
  const draggedTop = useSharedValue(0);
  const draggedId = useSharedValue<string | null>(null);
  const startTop = useSharedValue(0);
  const startScrollOffset = useSharedValue(0);
  const translationY = useSharedValue(0);
  const autoScrollDistance = useSharedValue(0);
  const lastRowTop = (ids.length - 1) * rowHeight;

  const updateDraggedRow = (): void => {
    'worklet';
    const id = draggedId.get();
    if (id === null) {
      return;
    }
    const top = clamp(
      startTop.get() + translationY.get() + autoScrollDistance.get(),
      0,
      lastRowTop,
    );
    const index = Math.round(top / rowHeight);
    draggedTop.set(top);
    if (previewIds.get()[index] !== id) {
      const reorderedIds = previewIds.get().filter(otherId => otherId !== id);
      reorderedIds.splice(index, 0, id);
      previewIds.set(reorderedIds);
    }
  };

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
    updateDraggedRow();
  }, false);

  useEffect(() => {
    previewIds.set(ids);
  }, [previewIds, ids]);

  useEffect(() => {
    autoScroll.setActive(isDragging);
  }, [autoScroll, isDragging]);

  const startDrag = (id: string): void => {
    'worklet';
    startTop.set(previewIds.get().indexOf(id) * rowHeight);
    startScrollOffset.set(scrollOffset.get());
    translationY.set(0);
    autoScrollDistance.set(0);
    draggedId.set(id);
    updateDraggedRow();
    scheduleOnRN(setIsDragging, true);
  };

  const moveDrag = (gestureTranslationY: number): void => {
    'worklet';
    translationY.set(gestureTranslationY);
    updateDraggedRow();
  };

  const endDrag = (id: string, canceled: boolean): void => {
    'worklet';
    const index = previewIds.get().indexOf(id);
    if (canceled) {
      previewIds.set(ids);
    } else if (index !== ids.indexOf(id)) {
      scheduleOnRN(onMove, id, index);
    }
    draggedId.set(null);
    scheduleOnRN(setIsDragging, false);
  };

  return {
    isDragging,
    draggedId,
    draggedTop,
    previewIds,
    startDrag,
    moveDrag,
    endDrag,
  };
};
