import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

interface Props {
  index: number;
  /** The carousel's scroll offset, in pages. */
  pageOffset: SharedValue<number>;
  children: ReactNode;
}

/** Fades in over the previous layer while the carousel scrolls to page `index`. */
export const SceneLayer: FC<Props> = ({ index, pageOffset, children }) => {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(pageOffset.get() - index + 1, 0, 1),
  }));
  return (
    <Animated.View
      aria-hidden
      needsOffscreenAlphaCompositing
      style={[styles.layer, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0 },
});
