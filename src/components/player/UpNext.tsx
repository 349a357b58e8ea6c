import { useNavigation } from '@react-navigation/native';
import type { ContentCard } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useCountdown } from '../../hooks/player/useCountdown';
import { useWords } from '../../hooks/useWords';
import { RADII, SPACE, themedStyles } from '../../theme';
import { Poster } from '../catalog/Poster';
import { AppText, Button, Fill, Row } from '../common';
import { KeepAwake } from './KeepAwake';

const COUNTDOWN_SEC = 5;

interface Props {
  card: ContentCard;
  onPlay: () => void;
}

export const UpNext: FC<Props> = ({ card, onPlay }) => {
  const styles = useStyles();
  const { t } = useWords();
  const words = useCardWords();
  const navigation = useNavigation();
  const remainingSec = useCountdown(COUNTDOWN_SEC, onPlay);

  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.scrim]}>
      <KeepAwake />
      <View
        role="dialog"
        aria-modal
        aria-label={t('player.queue.upNext')}
        style={styles.card}
      >
        <Row wrap style={styles.header}>
          <AppText role="heading" variant="eyebrow" tone="brand">
            {t('player.queue.upNext')}
          </AppText>
          <AppText role="timer" variant="strong">
            {t('player.queue.startsIn', { count: remainingSec })}
          </AppText>
        </Row>
        <Row gap={SPACE.padding}>
          <Poster url={card.posterUrl} style={styles.poster} />
          <Fill>
            <AppText variant="section" numberOfLines={3}>
              {words.title(card)}
            </AppText>
            <AppText variant="caption" tone="muted">
              {words.kind(card)} · {words.length(card)}
            </AppText>
          </Fill>
        </Row>
        <View>
          <Button
            icon="play"
            label={t('player.queue.playNow')}
            onPress={onPlay}
          />
          <Button
            kind="plain"
            label={t('player.queue.finishHere')}
            style={styles.finish}
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.gutter,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: SPACE.padding,
    padding: SPACE.gutter,
    paddingBottom: SPACE.chips,
    borderRadius: RADII.hero,
    backgroundColor: colors.card,
  },
  header: { justifyContent: 'space-between' },
  poster: { width: 80, height: 64, borderRadius: RADII.button },
  finish: { marginTop: SPACE.chips },
}));
