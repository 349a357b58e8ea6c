import type { PoseCue } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import { useScrubGesture } from '../../hooks/player/useScrubGesture';
import type { PlaybackController } from '../../services/player/playbackController';
import { TOUCH_TARGET, themedStyles } from '../../theme';
import { PositionSlider } from './PositionSlider';

const THUMB_SIZE = 16;

interface Props {
  controller: PlaybackController;
  timeline: PoseCue[];
}

export const Scrubber: FC<Props> = ({ controller, timeline }) => {
  const styles = useStyles();
  const durationSec = usePlaybackState(controller, state => state.durationSec);
  const { gesture, trackWidth, fraction, dragPositionSec } =
    useScrubGesture(controller);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: fraction.get() }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * trackWidth.get() }],
  }));

  return (
    <PositionSlider controller={controller} dragPositionSec={dragPositionSec}>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.target}
          onLayout={({ nativeEvent }) =>
            trackWidth.set(nativeEvent.layout.width)
          }
        >
          <View style={styles.track}>
            <Animated.View
              style={[StyleSheet.absoluteFill, styles.fill, fillStyle]}
            />
            {timeline.map(
              ({ startSec }) =>
                startSec > 0 && (
                  <View
                    key={startSec}
                    style={[
                      styles.mark,
                      { left: `${(startSec * 100) / durationSec}%` },
                    ]}
                  />
                ),
            )}
          </View>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
    </PositionSlider>
  );
};

const useStyles = themedStyles(colors => ({
  target: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.outline,
  },
  fill: { transformOrigin: 'left', backgroundColor: colors.ink },
  mark: {
    position: 'absolute',
    width: 2,
    height: '100%',
    backgroundColor: colors.page,
  },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.ink,
  },
}));
