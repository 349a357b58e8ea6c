import type { ContentCard } from '@remanso/core/model/catalog';
import { memo, type FC, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useOpenItem } from '../../hooks/catalog/useOpenItem';
import { useTimeLeft } from '../../hooks/catalog/useTimeLeft';
import { useWords } from '../../hooks/useWords';
import { RADII, SHADOWS, SPACE, themedStyles } from '../../theme';
import { AppText, Touchable } from '../common';
import { CardPoster } from './CardPoster';
import { SaveButton } from './SaveButton';

interface Props {
  card: ContentCard;
  /** Why it is shown. */
  reason?: string;
  /** Completion of a course or article; replaces the duration label. */
  percent?: number;
  /** In place of the save button. */
  action?: ReactNode;
}

/** A card for a row that scrolls sideways. */
export const ContentTile: FC<Props> = memo(
  ({ card, reason, percent, action }) => {
    const styles = useStyles();
    const words = useCardWords();
    const open = useOpenItem();
    const { t } = useWords();
    const timeLeft = useTimeLeft(card);
    const progressLabel =
      percent === undefined
        ? timeLeft
        : t('home.percent', { percent: Math.round(percent) });
    return (
      <View style={styles.tile}>
        <Touchable style={styles.body} onPress={() => open(card)}>
          <CardPoster card={card} percent={percent} style={styles.poster} />
          <View style={styles.words}>
            {!!reason && (
              <AppText variant="tag" tone="brand" numberOfLines={2}>
                {reason}
              </AppText>
            )}
            <AppText variant="strong" numberOfLines={2}>
              {words.title(card)}
            </AppText>
            <View style={styles.besideAction}>
              <AppText variant="caption" tone="muted">
                {words.kind(card)} · {progressLabel ?? words.length(card)}
              </AppText>
              <AppText variant="caption" tone="muted" numberOfLines={1}>
                {card.teacherName}
              </AppText>
            </View>
          </View>
        </Touchable>
        <View style={styles.action}>
          {action ?? <SaveButton card={card} />}
        </View>
      </View>
    );
  },
);

const useStyles = themedStyles(colors => ({
  tile: {
    width: 244,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  body: { flexGrow: 1 },
  poster: {
    aspectRatio: 16 / 9,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  words: { flexGrow: 1, gap: 2, padding: SPACE.cards },
  besideAction: { minHeight: 36, marginTop: 'auto', paddingRight: 28 },
  action: { position: 'absolute', right: 0, bottom: 6 },
}));
