import type { FC } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';

interface Props {
  percent: number;
  label: string;
}

export const ProgressBar: FC<Props> = ({ percent, label }) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.hairline,
  },
  fill: { flex: 1, borderRadius: 4, backgroundColor: colors.brand },
}));
