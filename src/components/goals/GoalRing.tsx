import type { Week } from '@remanso/core/model/goals';
import { doneIn } from '@remanso/core/rules/goals';
import clamp from 'lodash/clamp';
import { useEffect, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useWeekWords } from '../../hooks/practice/useWeekWords';
import { useColors } from '../../theme';
import { AppText } from '../common';

const Arc = Animated.createAnimatedComponent(Circle);
const CIRCLE = { cx: 50, cy: 50, r: 44, strokeWidth: 11, fill: 'none' };
const AROUND = 2 * Math.PI * CIRCLE.r;

interface Props {
  week: Week;
  large?: boolean;
  /** Sessions or minutes just added, which the ring is seen to take in. */
  gain?: number;
}

export const GoalRing: FC<Props> = ({ week, large, gain = 0 }) => {
  const colors = useColors();
  const { goal } = week;
  const done = doneIn(week);
  const shareOf = (amount: number): number =>
    goal ? clamp(amount / goal.target, 0, 1) : 0;
  const share = shareOf(done);
  const drawn = useSharedValue(shareOf(done - gain));
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: AROUND * (1 - drawn.value),
    strokeOpacity: drawn.value > 0 ? 1 : 0,
  }));

  useEffect(() => {
    drawn.value = withDelay(350, withTiming(share, { duration: 900 }));
  }, [drawn, share]);

  // Four digits over four do not fit on one line.
  const stacked = goal?.metric === 'minutes';
  return (
    <View
      accessible
      role="img"
      aria-label={useWeekWords().tally(week)}
      style={[styles.ring, large && styles.large]}
    >
      <View style={styles.drawing}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Circle {...CIRCLE} stroke={colors.tint} />
          <Arc
            {...CIRCLE}
            stroke={colors.brand}
            strokeLinecap="round"
            strokeDasharray={AROUND}
            animatedProps={arc}
          />
        </Svg>
      </View>
      <AppText variant={large ? 'figure' : 'strong'} allowFontScaling={false}>
        {goal && !stacked ? `${done}/${goal.target}` : done}
      </AppText>
      {stacked && (
        <AppText variant="tag" tone="muted" allowFontScaling={false}>
          /{goal.target}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 104, height: 104 },
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
