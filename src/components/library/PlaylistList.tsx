import { useNavigation } from '@react-navigation/native';
import { MAX_CARD_IDS } from '@remanso/core/validation/catalog';
import uniq from 'lodash/uniq';
import { useMemo, type FC } from 'react';
import { StyleSheet } from 'react-native';
import { useCards } from '../../hooks/catalog/useCards';
import { usePlaylists } from '../../hooks/library/usePlaylists';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { SPACE } from '../../theme';
import { CardList } from '../catalog/CardList';
import { Card, EmptyNotice, Waiting } from '../common';
import { NewPlaylistButton } from './NewPlaylistButton';
import { PlaylistRow } from './PlaylistRow';

export const PlaylistList: FC = () => {
  const { t } = useWords();
  const navigation = useNavigation();
  const { playlists, error, refetch } = usePlaylists();
  const playlistCount = playlists?.length ?? 0;
  const recentItemIds = useMemo(
    () =>
      uniq(playlists?.flatMap(({ itemIds }) => itemIds)).slice(0, MAX_CARD_IDS),
    [playlists],
  );
  // Prefetches the cards of recent playlists, so that they open instantly and offline.
  useCards(recentItemIds);

  const handleCreate = (): void => navigation.navigate(SCREENS.newPlaylist);

  return (
    <CardList
      data={playlists}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card rows>
          <PlaylistRow
            playlist={item}
            onPress={() =>
              navigation.navigate(SCREENS.playlist, { id: item.id })
            }
          />
        </Card>
      )}
      ListHeaderComponent={
        playlistCount > 0 ? (
          <NewPlaylistButton
            playlistCount={playlistCount}
            onPress={handleCreate}
          />
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        playlists ? (
          <EmptyNotice
            icon="playlist-play"
            title={t('library.noPlaylists')}
            line={t('library.noPlaylistsLine')}
            action={{ label: t('library.newPlaylist'), onPress: handleCreate }}
          />
        ) : (
          <Waiting error={error} onRetry={refetch} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.cards } });
