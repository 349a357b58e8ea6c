import type { FC } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Logo } from './Logo';

/** Continues the phone's launch screen while the stored state is read. */
export const Launch: FC = () => (
  <View style={useStyles().page}>
    <Logo />
  </View>
);

const useStyles = themedStyles(colors => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
}));
