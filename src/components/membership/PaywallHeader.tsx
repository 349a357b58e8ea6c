import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Button, Row } from '../common';

interface Props {
  isRestoring: boolean;
  onClose: () => void;
  onRestore: () => void;
}

export const PaywallHeader: FC<Props> = ({
  isRestoring,
  onClose,
  onRestore,
}) => {
  const { t } = useWords();
  return (
    <Row gap={0} style={styles.header}>
      <Button kind="plain" label={t('membership.notNow')} onPress={onClose} />
      <Button
        kind="plain"
        label={t('membership.restore')}
        busy={isRestoring}
        style={styles.restore}
        onPress={onRestore}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', padding: 4 },
  restore: { flexShrink: 1 },
});
