import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type { DragController } from '../../hooks/library/useDragToReorder';
import {
  RADII,
  SHADOWS,
  SPACE,
  themedStyles,
  TOUCH_TARGET,
  useColors,
} from '../../theme';
import { Icon } from '../common';

const TIMING = { duration: 160 };
const DRAGGED_SCALE = 1.03;

interface Props {
  id: string;
  index: number;
  rowHeight: number;
  drag: DragController;
  children: ReactNode;
}

export const SortableRow: FC<Props> = ({
  id,
  index,
  rowHeight,
  drag,
  children,
}) => {
  const styles = useStyles();
  const { brand: draggedBorderColor, card: restingBorderColor } = useColors();
  const { draggedId, draggedTop, previewIds, startDrag, moveDrag, endDrag } =
    drag;

  const panGesture = usePanGesture({
    // Below the scroll view's touch slop, so the handle wins the gesture.
    minDistance: 2,
    onActivate: () => {
      if (draggedId.get() === null) {
        startDrag(id);
      }
    },
    onUpdate: event => {
      if (draggedId.get() === id) {
        moveDrag(event.translationY);
      }
    },
    onDeactivate: event => {
      if (draggedId.get() === id) {
        endDrag(id, event.canceled);
      }
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const isDragged = draggedId.get() === id;
    // A new row mounts before `previewIds` includes it.
    const previewIndex = previewIds.get().indexOf(id);
    const restingTop = (previewIndex === -1 ? index : previewIndex) * rowHeight;
    return {
      zIndex: isDragged ? 1 : 0,
      borderColor: isDragged ? draggedBorderColor : restingBorderColor,
      transform: [
        {
          translateY: isDragged
            ? draggedTop.get()
            : withTiming(restingTop, TIMING),
        },
        { scale: withTiming(isDragged ? DRAGGED_SCALE : 1, TIMING) },
      ],
    };
  });

  return (
    <Animated.View
      role="listitem"
      style={[styles.row, { height: rowHeight - SPACE.cards }, animatedStyle]}
    >
      <GestureDetector gesture={panGesture}>
        <View testID="drag-handle" collapsable={false} style={styles.handle}>
          <Icon name="drag" tone="muted" />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  handle: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
