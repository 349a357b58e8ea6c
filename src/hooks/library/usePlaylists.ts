import type { Playlist } from '@remanso/core/model/playlists';
import { applyItemEdit } from '@remanso/core/rules/playlists';
import { useMemo } from 'react';
import {
  usePlaylistsQuery,
  type PlaylistEdit,
} from '../../services/library/PlaylistService';
import { selectPendingEdits } from '../../store/library/playlistEditsSlice';
import { useAppSelector } from '../useStore';

interface PlaylistsResult {
  playlists: Playlist[] | undefined;
  isFetching: boolean;
  error: unknown;
  refetch(): void;
}

const applyPendingEdit = (
  playlist: Playlist,
  { playlistId, edit }: PlaylistEdit,
): Playlist =>
  playlistId === playlist.id
    ? { ...playlist, itemIds: applyItemEdit(playlist.itemIds, edit) }
    : playlist;

/** The account's playlists, with pending item edits applied. */
export const usePlaylists = (): PlaylistsResult => {
  const { data, isFetching, error, refetch } = usePlaylistsQuery();
  const pendingEdits = useAppSelector(selectPendingEdits);
  const playlists = useMemo(
    () =>
      data?.map(playlist => pendingEdits.reduce(applyPendingEdit, playlist)),
    [data, pendingEdits],
  );
  return { playlists, isFetching, error, refetch };
};
