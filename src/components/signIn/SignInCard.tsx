import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS, SPACE } from '../../theme';
import { AppText, Card } from '../common';

interface Props {
  title: string;
  line: string;
  children: ReactNode;
}

export const SignInCard: FC<Props> = ({ title, line, children }) => (
  <Card style={styles.card}>
    <View style={styles.words}>
      <AppText role="heading" variant="figure" centered>
        {title}
      </AppText>
      <AppText tone="muted" centered>
        {line}
      </AppText>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: SPACE.padding,
    padding: SPACE.gutter,
    borderRadius: RADII.hero,
    boxShadow: SHADOWS.hero,
  },
  words: { gap: 4 },
});
