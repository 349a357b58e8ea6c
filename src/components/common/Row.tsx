import type { FC } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme';

interface Props extends ViewProps {
  gap?: number;
  wrap?: boolean;
}

export const Row: FC<Props> = ({ gap = SPACE.chips, wrap, style, ...rest }) => (
  <View
    style={[styles.row, wrap && styles.wrap, { columnGap: gap }, style]}
    {...rest}
  />
);

/** Takes the room that the rest of its row leaves. */
export const Fill: FC<ViewProps> = ({ style, ...rest }) => (
  <View style={[styles.fill, style]} {...rest} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: 4 },
  fill: { flex: 1, minWidth: 0 },
});
