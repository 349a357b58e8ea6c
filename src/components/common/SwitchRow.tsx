import type { FC } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<
  ListRowProps,
  'icon' | 'title' | 'line' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that its target is large. */
export const SwitchRow: FC<Props> = ({ value, onChange, ...row }) => {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.on,
            row.disabled && styles.disabled,
          ]}
        >
          <View style={styles.thumb} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.card,
  },
}));
