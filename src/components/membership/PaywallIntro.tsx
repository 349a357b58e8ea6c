import type { FC } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText, Fill, Icon, Row } from '../common';
import { PaywallIllustration } from './PaywallIllustration';

const FEATURES = ['classes', 'courses', 'languages'] as const;

// In a shorter window, the illustration would push the prices below the viewport.
const MIN_HEIGHT_FOR_ILLUSTRATION = 780;

interface Props {
  headline: string;
}

export const PaywallIntro: FC<Props> = ({ headline }) => {
  const { t } = useWords();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <PaywallIllustration />}
      <AppText role="heading" variant="figure" style={styles.headline}>
        {headline}
      </AppText>
      {FEATURES.map(feature => (
        <Row key={feature}>
          <Icon name="check" size={20} tone="brand" />
          <Fill>
            <AppText>{t(`membership.features.${feature}`)}</AppText>
          </Fill>
        </Row>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 4 },
  headline: { marginTop: SPACE.cards, marginBottom: 4 },
});
