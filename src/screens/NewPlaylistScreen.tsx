import type { Playlist } from '@remanso/core/model/playlists';
import type { FC } from 'react';
import { PlaylistForm } from '../components/library/PlaylistForm';
import { useToast } from '../hooks/useToast';
import { useWords } from '../hooks/useWords';
import { SCREENS, type ScreenProps } from '../navigation/screens';
import { useCreatePlaylistMutation } from '../services/library/PlaylistService';

export const NewPlaylistScreen: FC<ScreenProps<'NewPlaylist'>> = ({
  navigation,
  route,
}) => {
  const { name = '', theme = '', itemIds = [] } = route.params ?? {};
  const { t } = useWords();
  const toast = useToast();
  const [createPlaylist] = useCreatePlaylistMutation();

  const handleSaved = (playlist: Playlist): void => {
    if (itemIds.length === 0) {
      navigation.replace(SCREENS.playlist, { id: playlist.id });
    } else {
      navigation.goBack();
      toast.confirm(t('library.addedTo', { name: playlist.name }));
    }
  };

  return (
    <PlaylistForm
      title={t('library.newPlaylist')}
      submitLabel={t('library.form.create')}
      defaultValues={{ name, theme, poseTags: [] }}
      onSubmit={details => createPlaylist({ ...details, itemIds }).unwrap()}
      onSaved={handleSaved}
    />
  );
};
