import type { ReactElement } from 'react';
import { themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly Value[];
  value: Value;
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
}

export const PillTabs = <Value extends string>({
  options,
  value,
  labelOf,
  onChange,
}: Props<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <Row wrap role="tablist" gap={6}>
      {options.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          style={[styles.pill, option === value && styles.chosen]}
          onPress={() => onChange(option)}
        >
          <AppText
            variant="label"
            tone={option === value ? 'onBrand' : 'brand'}
            style={styles.label}
          >
            {labelOf(option)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 22,
    backgroundColor: colors.tint,
  },
  chosen: { backgroundColor: colors.brand },
  label: { fontSize: 13 },
}));
