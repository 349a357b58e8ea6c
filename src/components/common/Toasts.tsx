import type { FC } from 'react';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHADOWS, SPACE, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Fill, Row } from './Row';

const Toast: FC<MessageComponentProps> = ({ message: { message, type } }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      role="alert"
      gap={10}
      style={[styles.toast, { marginTop: top + SPACE.cards }]}
    >
      <Icon
        name={type === 'danger' ? 'alert-circle' : 'check-circle'}
        size={22}
        tone="page"
      />
      <Fill>
        <AppText variant="label" tone="page">
          {message}
        </AppText>
      </Fill>
    </Row>
  );
};

export const Toasts: FC = () => (
  <FlashMessage position="top" duration={3200} MessageComponent={Toast} />
);

const useStyles = themedStyles(colors => ({
  toast: {
    width: '90%',
    maxWidth: 480,
    alignSelf: 'center',
    padding: 14,
    borderRadius: RADII.button,
    backgroundColor: colors.ink,
    boxShadow: SHADOWS.hero,
  },
}));
