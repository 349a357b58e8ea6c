import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { AppText, Icon, Row, type IconName } from '../common';

export type Fact = [icon: IconName, text: string];

interface Props {
  facts: Fact[];
}

export const Facts: FC<Props> = ({ facts }) => (
  <Row wrap gap={SPACE.padding}>
    {facts.map(([icon, text]) => (
      <Row key={icon} gap={5} style={styles.shrink}>
        <Icon name={icon} size={18} tone="muted" />
        <AppText variant="caption" tone="muted" style={styles.shrink}>
          {text}
        </AppText>
      </Row>
    ))}
  </Row>
);

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
