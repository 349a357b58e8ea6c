import type { FC } from 'react';
import { RADII, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** Set, the chip is a checkbox. Unset, it is a button. */
  selected?: boolean;
  /** Filled, with a cross: pressing takes it away. */
  removable?: boolean;
  icon?: IconName;
  iconColor?: string;
  note?: string;
}

export const Chip: FC<Props> = ({
  label,
  selected,
  removable,
  icon,
  iconColor,
  note,
  ...rest
}) => {
  const styles = useStyles();
  const filled = selected || removable;
  const tone = filled ? 'onBrand' : 'ink';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.target, rest.disabled && styles.disabled]}
      {...rest}
    >
      <Row gap={6} style={[styles.chip, filled && styles.filled]}>
        {icon && (
          <Icon
            name={icon}
            size={18}
            tone={filled ? tone : 'brand'}
            color={filled ? undefined : iconColor}
          />
        )}
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" tone={filled ? tone : 'muted'}>
            {note}
          </AppText>
        )}
        {removable && <Icon name="close" size={16} tone={tone} />}
      </Row>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.brand, backgroundColor: colors.brand },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
