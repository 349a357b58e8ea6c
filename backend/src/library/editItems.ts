import type { Playlist, PlaylistItemEdit } from '@remanso/core/model/playlists';
import { applyItemEdit } from '@remanso/core/rules/playlists';
import { partition } from 'lodash-es';
import type { Context } from '../context';
import { updatePlaylistItems, type PlaylistKey } from './queries';
import { serializePlaylist } from './serialize';
import { assertCanAddItem } from './validation';

export const editItems = async (
  context: Context,
  key: PlaylistKey,
  edit: PlaylistItemEdit,
): Promise<Playlist> => {
  const { catalog } = context;
  const row = await updatePlaylistItems(context, key, itemIds => {
    if (edit.type === 'add') {
      assertCanAddItem(catalog, itemIds, edit.contentId);
    }
    // A move's index counts visible items only, so rescheduled ones go last.
    const [visibleIds, scheduledIds] = partition(itemIds, id =>
      catalog.card(id),
    );
    return [...applyItemEdit(visibleIds, edit), ...scheduledIds];
  });
  return serializePlaylist(catalog, row);
};
