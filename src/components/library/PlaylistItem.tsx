import type { ContentCard } from '@remanso/core/model/catalog';
import type { PlaylistItemEdit } from '@remanso/core/model/playlists';
import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import type { FC } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useOpenItem } from '../../hooks/catalog/useOpenItem';
import { useIsTextOversized } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import { selectIsOnline } from '../../store/connection/selectors';
import { MAX_FONT_SCALES, RADII, SPACE, TYPE } from '../../theme';
import { CardPoster } from '../catalog/CardPoster';
import { Poster } from '../catalog/Poster';
import { AppText, Fill, IconButton, Touchable } from '../common';
import type { ItemAction } from './itemActions';
import type { ItemMenu } from './ItemMenuSheet';

const TITLE_LINE_COUNT = 2;
const TEXT_HEIGHT =
  TITLE_LINE_COUNT * TYPE.label.lineHeight + TYPE.caption.lineHeight;
const VERTICAL_PADDING = 10;

export const getRowHeight = (fontScale: number): number =>
  Math.ceil(TEXT_HEIGHT * clamp(fontScale, 1, MAX_FONT_SCALES.label)) +
  2 * VERTICAL_PADDING +
  SPACE.cards;

interface Props {
  /** Undefined until it is cached. */
  card: ContentCard | undefined;
  actions: ItemAction[];
  onEdit: (edit: PlaylistItemEdit) => void;
  onOpenMenu: (menu: ItemMenu) => void;
}

export const PlaylistItem: FC<Props> = ({
  card,
  actions,
  onEdit,
  onOpenMenu,
}) => {
  const { t } = useWords();
  const cardWords = useCardWords();
  const openItem = useOpenItem();
  const isOnline = useAppSelector(selectIsOnline);
  const isTextOversized = useIsTextOversized();
  const title = card
    ? cardWords.title(card)
    : t(isOnline ? 'common.loading' : 'practice.notOnPhone');
  const poster = card ? (
    <CardPoster
      card={card}
      style={[styles.poster, card.withdrawn && styles.withdrawn]}
    />
  ) : (
    <Poster url={null} style={styles.poster} />
  );

  const handleOpenMenu = (): void => onOpenMenu({ title, actions });

  const handleAccessibilityAction = ({
    nativeEvent,
  }: AccessibilityActionEvent): void => {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) {
      onEdit(action.edit);
    }
  };

  return (
    <>
      <Touchable
        accessibilityActions={actions.map(({ name }) => ({
          name,
          label: t(`library.actions.${name}`),
        }))}
        style={styles.body}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={
          card && !card.withdrawn ? () => openItem(card) : handleOpenMenu
        }
      >
        {!isTextOversized && poster}
        <Fill>
          <AppText
            variant="label"
            tone={card && !card.withdrawn ? 'ink' : 'muted'}
            numberOfLines={TITLE_LINE_COUNT}
          >
            {title}
          </AppText>
          {card && (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {card.withdrawn
                ? t('catalog.withdrawn')
                : compact([cardWords.length(card), card.teacherName]).join(
                    ' · ',
                  )}
            </AppText>
          )}
        </Fill>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        tone="muted"
        label={t('library.itemOptions', { title })}
        onPress={handleOpenMenu}
      />
    </>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  poster: {
    width: '27%',
    maxWidth: TEXT_HEIGHT,
    aspectRatio: 1,
    borderRadius: RADII.button,
  },
  withdrawn: { opacity: 0.35 },
});
