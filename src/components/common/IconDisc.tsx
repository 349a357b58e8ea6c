import type { FC } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  size?: number;
  danger?: boolean;
}

export const IconDisc: FC<Props> = ({ name, size = 40, danger }) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.disc,
        danger && styles.danger,
        { width: size, height: size },
      ]}
    >
      <Icon
        name={name}
        size={Math.round(size * 0.54)}
        tone={danger ? 'error' : 'brand'}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    backgroundColor: colors.tint,
  },
  danger: { backgroundColor: colors.errorTint },
}));
