import type { FC } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  RADII,
  SHADOWS,
  SPACE,
  themedStyles,
  useColors,
  type Tone,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  main: 'onBrand',
  soft: 'brand',
  outline: 'ink',
  plain: 'brand',
  danger: 'error',
} satisfies Record<string, Tone>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
}

export const Button: FC<Props> = ({
  label,
  kind = 'main',
  icon,
  busy,
  disabled,
  style,
  ...rest
}) => {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={22} tone={tone} />}
      <AppText variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.chips,
    paddingHorizontal: SPACE.padding,
    paddingVertical: SPACE.chips,
    borderRadius: RADII.button,
  },
  main: { backgroundColor: colors.brand, boxShadow: SHADOWS.glow },
  soft: { backgroundColor: colors.tint },
  outline: { borderWidth: 1, borderColor: colors.outline },
  plain: { minHeight: 44 },
  danger: { backgroundColor: colors.errorTint },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
