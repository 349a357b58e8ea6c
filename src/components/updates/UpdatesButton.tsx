import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { View } from 'react-native';
import { useHasUnreadNotices } from '../../hooks/updates/useUnreadNotices';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { themedStyles } from '../../theme';
import { IconButton } from '../common';

export const UpdatesButton: FC = () => {
  const styles = useStyles();
  const { t } = useWords();
  const navigation = useNavigation();
  const hasUnread = useHasUnreadNotices();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={t(hasUnread ? 'home.unreadUpdates' : 'home.updates')}
        onPress={() => navigation.navigate(SCREENS.updates)}
      />
      {hasUnread && <View style={styles.unreadDot} />}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  unreadDot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
