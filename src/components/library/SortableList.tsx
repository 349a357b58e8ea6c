import {
  useDeferredValue,
  useState,
  type FC,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useDragToReorder } from '../../hooks/library/useDragToReorder';
import { SortableRow } from './SortableRow';

const INITIAL_ROW_COUNT = 8;

interface Props {
  ids: string[];
  /** Includes the gap below each row. */
  rowHeight: number;
  header: ReactNode;
  renderRow: (id: string, index: number) => ReactElement;
  onMove: (id: string, index: number) => void;
}

/** Renders every row, so it suits short lists only. */
export const SortableList: FC<Props> = ({
  ids,
  rowHeight,
  header,
  renderRow,
  onMove,
}) => {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollOffset.set(event.contentOffset.y),
  );
  const [headerHeight, setHeaderHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  // The first render covers the viewport; a background render adds the other rows.
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const drag = useDragToReorder({
    ids,
    rowHeight,
    headerHeight,
    viewportHeight,
    scrollRef,
    scrollOffset,
    onMove,
  });

  return (
    <Animated.ScrollView
      ref={scrollRef}
      scrollEnabled={!drag.isDragging}
      onScroll={handleScroll}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <View
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        {header}
      </View>
      <View role="list" style={{ height: ids.length * rowHeight }}>
        {ids.slice(0, rowLimit).map((id, index) => (
          <SortableRow
            key={id}
            id={id}
            index={index}
            rowHeight={rowHeight}
            drag={drag}
          >
            {renderRow(id, index)}
          </SortableRow>
        ))}
      </View>
    </Animated.ScrollView>
  );
};
