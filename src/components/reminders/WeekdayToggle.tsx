import type { FC } from 'react';
import { View } from 'react-native';
import type { WeekdayOption } from '../../hooks/practice/useScheduleFormatter';
import { themedStyles } from '../../theme';
import { AppText, Touchable } from '../common';

const DIAMETER = 40;

interface Props {
  option: WeekdayOption;
  isSelected: boolean;
  onPress: () => void;
}

export const WeekdayToggle: FC<Props> = ({ option, isSelected, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={option.longName}
      aria-checked={isSelected}
      style={styles.centered}
      onPress={onPress}
    >
      <View
        style={[styles.centered, styles.circle, isSelected && styles.selected]}
      >
        <AppText
          variant="label"
          tone={isSelected ? 'onBrand' : 'ink'}
          maxFontSizeMultiplier={1.5}
        >
          {option.initial}
        </AppText>
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
