import type { FC } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';

interface Props {
  percent: number;
  label: string;
  thin?: boolean;
}

export const ProgressBar: FC<Props> = ({ percent, label, thin }) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, thin && styles.thin]}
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
  thin: { height: 3, borderRadius: 0 },
  fill: { flex: 1, borderRadius: 4, backgroundColor: colors.brand },
}));
