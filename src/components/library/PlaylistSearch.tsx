import type { ContentCard, ContentType } from '@remanso/core/model/catalog';
import type { Playlist } from '@remanso/core/model/playlists';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useState, type FC, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHiddenPoses } from '../../hooks/catalog/useAvoided';
import { useCardWords } from '../../hooks/catalog/useCardWords';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { useEditPlaylistItems } from '../../hooks/library/useEditPlaylistItems';
import { useDebounced } from '../../hooks/useDebounced';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../theme';
import { ContentRow } from '../catalog/ContentRow';
import { ResultList } from '../catalog/ResultList';
import { Chip, EmptyNotice, IconButton, SearchField, Strip } from '../common';

const RECORDED_TYPES: ContentType[] = [
  'practice',
  'meditation',
  'pranayama',
  'sound-bath',
  'mantra',
];

interface Props {
  playlist: Playlist;
}

export const PlaylistSearch: FC<Props> = ({ playlist }) => {
  const { t } = useWords();
  const cardWords = useCardWords();
  const { nameOf } = useVocabulary();
  const hiddenPoses = useHiddenPoses();
  const editItems = useEditPlaylistItems();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebounced(searchText.trim());
  const suggestions = uniq(
    compact([playlist.theme, ...playlist.poseTags.map(nameOf)]),
  );

  const renderCard = (card: ContentCard): ReactElement => {
    const isAdded = playlist.itemIds.includes(card.id);
    return (
      <ContentRow
        compact
        card={card}
        trailing={
          <IconButton
            icon={isAdded ? 'check-circle' : 'plus-circle-outline'}
            size={28}
            tone="brand"
            label={`${t(isAdded ? 'library.added' : 'library.add')}: ${cardWords.title(card)}`}
            style={styles.addButton}
            onPress={() =>
              editItems(playlist, { type: 'add', contentId: card.id })
            }
          />
        }
      />
    );
  };

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('library.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {suggestions.length > 0 && (
          <Strip>
            {suggestions.map(suggestion => (
              <Chip
                key={suggestion}
                label={suggestion}
                selected={suggestion === searchText}
                onPress={() =>
                  setSearchText(suggestion === searchText ? '' : suggestion)
                }
              />
            ))}
          </Strip>
        )}
      </View>
      <ResultList
        query={{ q: debouncedText, type: RECORDED_TYPES, without: hiddenPoses }}
        renderCard={renderCard}
        empty={
          <EmptyNotice
            icon="magnify"
            title={t('explore.noMatches')}
            line={t('explore.noMatchesLine')}
            action={{
              label: t('common.clearSearch'),
              onPress: () => setSearchText(''),
            }}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: SPACE.chips,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 4,
  },
  addButton: { width: 56, alignSelf: 'stretch' },
});
