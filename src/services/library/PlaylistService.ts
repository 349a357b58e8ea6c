import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { List } from '@remanso/core/model/catalog';
import type { Playlist, PlaylistItemEdit } from '@remanso/core/model/playlists';
import type {
  NewPlaylist,
  PlaylistDetails,
} from '@remanso/core/validation/playlists';
import type { AxiosRequestConfig } from 'axios';
import noop from 'lodash/noop';
import reject from 'lodash/reject';
import { api, type ApiCache } from '../api';

export interface PlaylistEdit {
  playlistId: string;
  edit: PlaylistItemEdit;
}

type CacheThunk = ThunkAction<
  Promise<void>,
  { api: ApiCache },
  unknown,
  UnknownAction
>;

const LAUNCH_TIME = Date.now();

const buildEditRequest = ({
  playlistId,
  edit,
}: PlaylistEdit): AxiosRequestConfig => {
  const itemsUrl = `/playlists/${playlistId}/items`;
  const itemUrl = `${itemsUrl}/${edit.contentId}`;
  switch (edit.type) {
    case 'add':
      return {
        method: 'POST',
        url: itemsUrl,
        data: { contentId: edit.contentId },
      };
    case 'move':
      return { method: 'PATCH', url: itemUrl, data: { index: edit.index } };
    case 'remove':
      return { method: 'DELETE', url: itemUrl };
  }
};

/** Waits for an in-flight list request, whose older response would overwrite the update. */
const updateCachedList =
  (update: (playlists: Playlist[]) => Playlist[]): CacheThunk =>
  async dispatch => {
    const { getRunningQueryThunk, updateQueryData } = PlaylistService.util;
    await dispatch(getRunningQueryThunk('playlists', undefined));
    dispatch(updateQueryData('playlists', undefined, update));
  };

export const cachePlaylist = (playlist: Playlist): CacheThunk =>
  updateCachedList(playlists => [
    playlist,
    ...reject(playlists, { id: playlist.id }),
  ]);

const evictPlaylist = (id: string): CacheThunk =>
  updateCachedList(playlists => reject(playlists, { id }));

export const PlaylistService = api.injectEndpoints({
  endpoints: build => ({
    playlists: build.query<Playlist[], void>({
      query: () => '/playlists',
      transformResponse: ({ items }: List<Playlist>) => items,
      // Cache writes are throttled, so a restored list can lack the last edits.
      forceRefetch: ({ endpointState }) =>
        (endpointState?.fulfilledTimeStamp ?? 0) < LAUNCH_TIME,
    }),
    createPlaylist: build.mutation<Playlist, NewPlaylist>({
      query: data => ({ method: 'POST', url: '/playlists', data }),
      onQueryStarted: (_playlist, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(({ data }) => dispatch(cachePlaylist(data)), noop),
    }),
    updatePlaylist: build.mutation<Playlist, PlaylistDetails & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/playlists/${id}`,
        data,
      }),
      onQueryStarted: (_details, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(({ data }) => dispatch(cachePlaylist(data)), noop),
    }),
    deletePlaylist: build.mutation<unknown, string>({
      query: id => ({ method: 'DELETE', url: `/playlists/${id}` }),
      onQueryStarted: (id, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(() => dispatch(evictPlaylist(id)), noop),
    }),
    editPlaylistItems: build.mutation<Playlist, PlaylistEdit>({
      query: buildEditRequest,
    }),
  }),
});

export const {
  usePlaylistsQuery,
  useCreatePlaylistMutation,
  useUpdatePlaylistMutation,
  useDeletePlaylistMutation,
} = PlaylistService;
