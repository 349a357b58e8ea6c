import { useNavigation } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Queue } from '../../hooks/player/useQueue';
import { useWords } from '../../hooks/useWords';
import { SPACE, TOUCH_TARGET } from '../../theme';
import { AppText, IconButton, Row } from '../common';

export const BAR_HEIGHT = 60;

interface Props {
  queue?: Queue;
  children?: ReactNode;
}

export const PlayerBar: FC<Props> = ({ queue, children }) => {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon="chevron-down"
        size={30}
        label={t('player.close')}
        onPress={() => navigation.goBack()}
      />
      {!!queue?.cards.length && (
        <AppText
          variant="label"
          tone="muted"
          centered
          numberOfLines={2}
          style={styles.label}
        >
          {queue.name && `${queue.name} · `}
          {t('player.partOfTotal', {
            part: queue.index + 1,
            total: queue.cards.length,
          })}
        </AppText>
      )}
      <View style={styles.end}>{children}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: BAR_HEIGHT,
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.cards,
  },
  label: { flex: 1 },
  end: { minWidth: TOUCH_TARGET },
});
