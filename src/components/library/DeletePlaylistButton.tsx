import { useNavigation } from '@react-navigation/native';
import type { Playlist } from '@remanso/core/model/playlists';
import { useState, type FC } from 'react';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../hooks/useWords';
import { useDeletePlaylistMutation } from '../../services/library/PlaylistService';
import { ConfirmSheet, IconButton } from '../common';

interface Props {
  playlist: Playlist;
}

export const DeletePlaylistButton: FC<Props> = ({ playlist: { id, name } }) => {
  const { t } = useWords();
  const navigation = useNavigation();
  const toast = useToast();
  const [deletePlaylist, { isLoading, error, reset }] =
    useDeletePlaylistMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleOpen = (): void => {
    reset();
    setIsConfirming(true);
  };

  const handleConfirm = async (): Promise<void> => {
    const result = await deletePlaylist(id);
    if (result.error) {
      return;
    }
    toast.confirm(t('library.deleted'));
    // The user may have left the screen during a slow request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('library.deletePlaylist')}
        onPress={handleOpen}
      />
      <ConfirmSheet
        open={isConfirming}
        title={t('library.deleteTitle')}
        line={t('library.deleteLine', { name })}
        confirmLabel={t('common.delete')}
        busy={isLoading}
        error={error}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
