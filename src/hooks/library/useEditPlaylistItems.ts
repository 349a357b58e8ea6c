import type { Playlist, PlaylistItemEdit } from '@remanso/core/model/playlists';
import { getAddErrorCode } from '@remanso/core/rules/playlists';
import { submitPlaylistEdit } from '../../store/library/submitPlaylistEdit';
import { useAppDispatch } from '../useStore';
import { useToast } from '../useToast';

/** Resolves to whether the edit was saved. A failure is shown as a toast. */
type EditPlaylistItems = (
  playlist: Playlist,
  edit: PlaylistItemEdit,
) => Promise<boolean>;

export const useEditPlaylistItems = (): EditPlaylistItems => {
  const dispatch = useAppDispatch();
  const toast = useToast();

  return async ({ id: playlistId, itemIds }, edit) => {
    const code =
      edit.type === 'add' && getAddErrorCode(itemIds, edit.contentId);
    if (code) {
      toast.fail({ code });
      return false;
    }
    try {
      await dispatch(submitPlaylistEdit({ playlistId, edit }));
      return true;
    } catch (error) {
      toast.fail(error);
      return false;
    }
  };
};
