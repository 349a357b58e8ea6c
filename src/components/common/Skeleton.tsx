import times from 'lodash/times';
import type { FC } from 'react';
import { View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { RADII, SPACE, themedStyles } from '../../theme';

interface Props {
  rows?: number;
  height?: number;
}

/** Holds the place of what is loading. */
export const Skeleton: FC<Props> = ({ rows = 1, height = 104 }) => {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.stack}
    >
      {times(rows, row => (
        <View
          key={row}
          style={[styles.block, { height, opacity: 0.7 - (0.5 * row) / rows }]}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  stack: { gap: SPACE.cards },
  block: { borderRadius: RADII.card, backgroundColor: colors.hairline },
}));
