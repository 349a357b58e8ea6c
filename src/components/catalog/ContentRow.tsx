import type { ContentCard } from '@remanso/core/model/catalog';
import { memo, type FC, type ReactNode } from 'react';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useOpenItem } from '../../hooks/catalog/useOpenItem';
import { useIsTextOversized } from '../../hooks/useLayout';
import { useWords } from '../../hooks/useWords';
import { RADII, SHADOWS, SPACE, themedStyles } from '../../theme';
import { AppText, Fill, Row, Touchable } from '../common';
import { CardPoster } from './CardPoster';
import { CardTags } from './CardTags';
import { SaveButton } from './SaveButton';

interface Props {
  card: ContentCard;
  /** A small poster and no tags. */
  compact?: boolean;
  /** In place of the style and length. */
  line?: string;
  /** In place of the save button. */
  trailing?: ReactNode;
  /** In place of opening the item. */
  onPress?: (card: ContentCard) => void;
}

export const ContentRow: FC<Props> = memo(
  ({ card, compact, line, trailing, onPress }) => {
    const styles = useStyles();
    const { t } = useWords();
    const words = useCardWords();
    const open = useOpenItem();
    const isTextOversized = useIsTextOversized();
    const isDense = compact || isTextOversized;

    return (
      <Row gap={0} style={styles.card}>
        <Touchable
          disabled={card.withdrawn}
          style={styles.body}
          onPress={() => (onPress ?? open)(card)}
        >
          <CardPoster
            card={card}
            style={[
              styles.poster,
              isDense && styles.smallPoster,
              card.withdrawn && styles.faded,
            ]}
          />
          <Fill>
            <AppText
              variant={isDense ? 'label' : 'strong'}
              tone={card.withdrawn ? 'muted' : 'ink'}
              numberOfLines={isTextOversized ? 4 : 2}
            >
              {words.title(card)}
            </AppText>
            <AppText variant="caption" tone="muted">
              {card.withdrawn
                ? t('catalog.withdrawn')
                : (line ?? `${words.kind(card)} · ${words.length(card)}`)}
            </AppText>
            {!!card.teacherName && (
              <AppText variant="caption" tone="muted" numberOfLines={1}>
                {card.teacherName}
              </AppText>
            )}
            {!compact && !card.withdrawn && <CardTags card={card} />}
          </Fill>
        </Touchable>
        {trailing ?? <SaveButton card={card} />}
      </Row>
    );
  },
);

const useStyles = themedStyles(colors => ({
  card: {
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.cards,
    padding: 10,
    paddingRight: 0,
  },
  poster: {
    width: '36%',
    maxWidth: 140,
    minHeight: 88,
    alignSelf: 'stretch',
    borderRadius: RADII.button,
  },
  smallPoster: { width: 60, minHeight: 60, alignSelf: 'center' },
  faded: { opacity: 0.35 },
}));
