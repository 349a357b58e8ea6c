import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText, Logo } from '../common';

export const BrandMark: FC = () => {
  const { t } = useWords();
  return (
    <View style={styles.mark}>
      <Logo size={88} />
      <AppText variant="brand" tone="brand" style={styles.name}>
        Remanso
      </AppText>
      <AppText tone="muted" centered>
        {t('account.tagline')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { alignItems: 'center' },
  name: { marginTop: SPACE.chips },
});
