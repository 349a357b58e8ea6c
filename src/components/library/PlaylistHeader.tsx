import type { ContentCard } from '@remanso/core/model/catalog';
import type { Playlist } from '@remanso/core/model/playlists';
import { sumDurationSec } from '@remanso/core/rules/playlists';
import compact from 'lodash/compact';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { usePlaylistFormat } from '../../hooks/library/usePlaylistFormat';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { ActionRow } from '../catalog/ActionRow';
import { Facts, type Fact } from '../catalog/Facts';
import { AppText, IconButton, Row, Tag } from '../common';
import { PlayAllButton } from './PlayAllButton';
import { PosterMosaic } from './PosterMosaic';

interface Props {
  playlist: Playlist;
  /** Parallel to `playlist.itemIds`. */
  cards: (ContentCard | undefined)[];
  onAdd: () => void;
}

export const PlaylistHeader: FC<Props> = ({ playlist, cards, onAdd }) => {
  const { name, theme, poseTags, itemIds } = playlist;
  const { t } = useWords();
  const { nameOf } = useVocabulary();
  const { recordingLanguage, formatDuration } = usePlaylistFormat();
  const cachedCards = compact(cards);
  // The cards reflect pending edits, which the server's total does not.
  const durationSec =
    cachedCards.length === itemIds.length
      ? sumDurationSec(cachedCards, recordingLanguage)
      : playlist.durationSec[recordingLanguage];
  const facts: Fact[] = [
    ['playlist-play', t('catalog.classes', { count: itemIds.length })],
  ];
  if (durationSec > 0) {
    facts.push(['clock-outline', formatDuration(durationSec)]);
  }

  return (
    <View style={styles.header}>
      {playlist.posterUrl !== null && <PosterMosaic cards={cards} />}
      <View style={styles.titles}>
        {theme !== '' && (
          <AppText variant="eyebrow" tone="brand">
            {theme}
          </AppText>
        )}
        <AppText role="heading" variant="headline">
          {name}
        </AppText>
        <Facts facts={facts} />
      </View>
      {poseTags.length > 0 && (
        <Row wrap gap={6}>
          {poseTags.map(poseId => (
            <Tag key={poseId} label={nameOf(poseId)} />
          ))}
        </Row>
      )}
      {itemIds.length > 0 && (
        <ActionRow
          primary={<PlayAllButton playlist={playlist} cards={cards} />}
        >
          <IconButton
            raised
            icon="plus"
            tone="brand"
            label={t('library.addClasses')}
            onPress={onAdd}
          />
        </ActionRow>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    gap: SPACE.padding,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.sections,
  },
  titles: { gap: 4 },
});
