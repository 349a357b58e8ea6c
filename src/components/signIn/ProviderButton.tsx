import type { Provider } from '@remanso/core/model/signIn';
import type { FC, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { LIGHT, RADII, SPACE } from '../../theme';
import { AppText, Icon, Touchable } from '../common';
import { GoogleLogo } from './GoogleLogo';

// The providers' branding rules fix these colors, so they ignore the theme.
const TEXT_COLOR = '#000000';
const BACKGROUND_COLOR = '#FFFFFF';

const LOGOS: Record<Provider, ReactElement> = {
  apple: <Icon name="apple" size={24} color={TEXT_COLOR} />,
  google: <GoogleLogo />,
};

interface Props {
  provider: Provider;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export const ProviderButton: FC<Props> = ({
  provider,
  busy,
  disabled,
  onPress,
}) => {
  const { t } = useWords();
  const label = t(`account.signIn.${provider}`);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      style={styles.button}
      onPress={onPress}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={TEXT_COLOR} />
      ) : (
        LOGOS[provider]
      )}
      <AppText variant="strong" centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.chips,
    padding: SPACE.chips,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: LIGHT.outline,
    backgroundColor: BACKGROUND_COLOR,
  },
  label: { flexShrink: 1, color: TEXT_COLOR },
});
