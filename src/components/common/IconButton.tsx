import type { FC } from 'react';
import { SHADOWS, themedStyles, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  size?: number;
  /** On a disc, to stand over a picture or beside a button. */
  raised?: boolean;
}

export const IconButton: FC<Props> = ({
  icon,
  label,
  tone,
  size,
  raised,
  style,
  ...rest
}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        raised && styles.raised,
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  raised: {
    width: 48,
    height: 48,
    borderRadius: 24,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  disabled: { opacity: 0.35 },
}));
