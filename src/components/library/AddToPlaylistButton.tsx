import { useNavigation } from '@react-navigation/native';
import type { Playlist } from '@remanso/core/model/playlists';
import { useState, type FC } from 'react';
import { useEditPlaylistItems } from '../../hooks/library/useEditPlaylistItems';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { IconButton, Sheet } from '../common';
import { PlaylistPicker } from './PlaylistPicker';

interface Props {
  contentId: string;
}

export const AddToPlaylistButton: FC<Props> = ({ contentId }) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const toast = useToast();
  const editItems = useEditPlaylistItems();
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = async (playlist: Playlist): Promise<void> => {
    setIsOpen(false);
    if (await editItems(playlist, { type: 'add', contentId })) {
      toast.confirm(t('library.addedTo', { name: playlist.name }));
    }
  };

  const handleCreate = (): void => {
    setIsOpen(false);
    navigation.navigate(SCREENS.newPlaylist, { itemIds: [contentId] });
  };

  return (
    <>
      <IconButton
        raised
        icon="playlist-plus"
        label={t('library.addToPlaylist')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={t('library.addToPlaylist')}
        onClose={() => setIsOpen(false)}
      >
        <PlaylistPicker
          contentId={contentId}
          onSelect={handleSelect}
          onCreate={handleCreate}
        />
      </Sheet>
    </>
  );
};
