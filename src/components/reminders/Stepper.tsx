import type { FC } from 'react';
import { RADII, themedStyles } from '../../theme';
import { AppText, IconButton, Row } from '../common';

interface Props {
  label: string;
  decrementLabel: string;
  incrementLabel: string;
  onDecrement: () => void;
  onIncrement: () => void;
}

export const Stepper: FC<Props> = ({
  label,
  decrementLabel,
  incrementLabel,
  onDecrement,
  onIncrement,
}) => {
  const styles = useStyles();
  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        icon="minus"
        tone="brand"
        label={decrementLabel}
        onPress={onDecrement}
      />
      <AppText variant="label" tone="brand">
        {label}
      </AppText>
      <IconButton
        icon="plus"
        tone="brand"
        label={incrementLabel}
        onPress={onIncrement}
      />
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  stepper: {
    flexGrow: 1,
    justifyContent: 'space-between',
    borderRadius: RADII.button,
    backgroundColor: colors.tint,
  },
}));
