import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { AppText } from './AppText';
import { Fill, Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export const Section: FC<Props> = ({ title, action, children }) => (
  <View role="group" aria-label={title} style={styles.section}>
    <Row>
      <Fill>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
      </Fill>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <AppText variant="label" tone="brand">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACE.cards },
  action: {
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
