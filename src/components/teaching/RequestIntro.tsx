import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { AppText, Card, ListRow } from '../common';

export const RequestIntro: FC = () => {
  const { t } = useWords();
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline">
          {t('teaching.request.title')}
        </AppText>
        <AppText tone="muted">{t('teaching.request.line')}</AppText>
      </View>
      <Card rows>
        <ListRow
          icon="certificate-outline"
          title={t('teaching.request.ceuTitle')}
          line={t('teaching.request.ceuLine')}
        />
        <ListRow
          icon="tag-outline"
          title={t('teaching.request.priceTitle')}
          line={t('teaching.request.priceLine')}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({ heading: { gap: SPACE.chips } });
