import { BENEFITS, type Benefit } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useWords } from '../../hooks/useWords';
import {
  BENEFIT_COLORS,
  MAX_FONT_SCALES,
  RADII,
  SHADOWS,
  SPACE,
} from '../../theme';
import { AppText, Icon } from '../common';
import { BENEFIT_ICONS } from './icons';

/** The longest word of any tile's label, at font scale 1. */
const LONGEST_WORD_WIDTH = 96;

interface TileProps {
  benefit: Benefit;
  chosen?: boolean;
  onPress: (benefit: Benefit) => void;
}

const Tile: FC<TileProps> = ({ benefit, chosen, onPress }) => {
  const { t } = useWords();
  const { fontScale } = useWindowDimensions();
  const minWidth =
    LONGEST_WORD_WIDTH * Math.min(fontScale, MAX_FONT_SCALES.strong) +
    2 * SPACE.cards;
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const scaleTo = (size: number): void =>
    scale.set(withTiming(size, { duration: 100 }));
  const choosable = chosen !== undefined;

  return (
    <Pressable
      role={choosable ? 'checkbox' : 'button'}
      aria-checked={chosen}
      style={[styles.cell, { minWidth }]}
      onPressIn={() => scaleTo(0.96)}
      onPressOut={() => scaleTo(1)}
      onPress={() => onPress(benefit)}
    >
      <Animated.View
        style={[
          styles.tile,
          { backgroundColor: BENEFIT_COLORS[benefit] },
          pressed,
        ]}
      >
        <Icon name={BENEFIT_ICONS[benefit]} size={40} tone="onArt" />
        <AppText variant="strong" tone="onArt" centered>
          {t(
            benefit === 'waking-energised'
              ? 'catalog.wakeEnergised'
              : `catalog.benefits.${benefit}`,
          )}
        </AppText>
        {choosable && (
          <View style={styles.tick}>
            <Icon
              name={chosen ? 'check-circle' : 'circle-outline'}
              tone="onArt"
            />
          </View>
        )}
      </Animated.View>
    </Pressable>
  );
};

interface Props {
  /** Set, the tiles are checkboxes. */
  chosen?: Benefit[];
  onPress: (benefit: Benefit) => void;
}

export const BenefitTiles: FC<Props> = ({ chosen, onPress }) => (
  <View style={styles.grid}>
    {BENEFITS.map(benefit => (
      <Tile
        key={benefit}
        benefit={benefit}
        chosen={chosen?.includes(benefit)}
        onPress={onPress}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.cards },
  cell: { flexGrow: 1, flexBasis: 130 },
  tile: {
    flexGrow: 1,
    minHeight: 116,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACE.cards,
    borderRadius: RADII.tile,
    boxShadow: SHADOWS.tile,
  },
  tick: { position: 'absolute', top: 10, right: 10 },
});
