import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { Row } from '../common';

interface Props {
  primary: ReactNode;
  /** Icon buttons. They move below `primary` when its label needs the width. */
  children: ReactNode;
}

export const ActionRow: FC<Props> = ({ primary, children }) => (
  <Row wrap style={styles.row}>
    <View style={styles.primary}>{primary}</View>
    <Row>{children}</Row>
  </Row>
);

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: SPACE.cards },
  primary: { flexGrow: 1, flexShrink: 1 },
});
