import type { Playlist } from '@remanso/core/model/playlists';
import type { FC } from 'react';
import { View } from 'react-native';
import { usePlaylists } from '../../hooks/library/usePlaylists';
import { useWords } from '../../hooks/useWords';
import { AppText, Card, Icon, Waiting } from '../common';
import { NewPlaylistButton } from './NewPlaylistButton';
import { PlaylistRow } from './PlaylistRow';

interface Props {
  contentId: string;
  onSelect: (playlist: Playlist) => void;
  onCreate: () => void;
}

export const PlaylistPicker: FC<Props> = ({
  contentId,
  onSelect,
  onCreate,
}) => {
  const { t } = useWords();
  const { playlists, error, refetch } = usePlaylists();

  if (!playlists) {
    return <Waiting error={error} onRetry={refetch} />;
  }
  return (
    <>
      {playlists.length === 0 && (
        <AppText tone="muted">{t('library.noPlaylistsLine')}</AppText>
      )}
      <NewPlaylistButton playlistCount={playlists.length} onPress={onCreate} />
      {playlists.length > 0 && (
        <Card rows>
          {playlists.map(playlist => (
            <PlaylistRow
              key={playlist.id}
              playlist={playlist}
              trailing={
                playlist.itemIds.includes(contentId) ? (
                  <View role="img" aria-label={t('library.added')}>
                    <Icon name="check-circle" tone="brand" />
                  </View>
                ) : (
                  <Icon name="plus-circle-outline" tone="brand" />
                )
              }
              onPress={() => onSelect(playlist)}
            />
          ))}
        </Card>
      )}
    </>
  );
};
