import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsTextOversized } from '../../hooks/useLayout';
import { SPACE } from '../../theme';
import { Fill, Row } from '../common';

interface Props {
  primary: ReactNode;
  /** Icon buttons. They move below `primary` when large text needs the full width. */
  children: ReactNode;
}

export const ActionRow: FC<Props> = ({ primary, children }) => {
  const isTextOversized = useIsTextOversized();
  return (
    <Row wrap={isTextOversized} gap={10} style={styles.row}>
      <Fill style={isTextOversized && styles.fullWidth}>{primary}</Fill>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: SPACE.cards },
  fullWidth: { minWidth: '100%' },
});
