import { nanoid } from '@reduxjs/toolkit';
import { errorCode } from '../../services/http/RequestError';
import {
  cachePlaylist,
  PlaylistService,
  type PlaylistEdit,
} from '../../services/library/PlaylistService';
import type { AppThunk } from '../types';
import { editSettled, editStarted } from './playlistEditsSlice';

const { endpoints, util } = PlaylistService;

/** Errors that can mean another device changed the playlist. */
const STALE_CACHE_CODES = ['not_found', 'duplicate_item', 'playlist_full'];

const lastRequestByPlaylistId = new Map<string, Promise<void>>();

/**
 * Shows the edit immediately and sends it after the playlist's earlier edits,
 * because a move's index depends on them. Rejects with a `RequestError`.
 */
export const submitPlaylistEdit =
  (playlistEdit: PlaylistEdit): AppThunk<Promise<void>> =>
  dispatch => {
    const { playlistId } = playlistEdit;
    const editId = nanoid();
    dispatch(editStarted({ ...playlistEdit, editId }));

    const sendEdit = async (): Promise<void> => {
      try {
        const playlist = await dispatch(
          endpoints.editPlaylistItems.initiate(playlistEdit, { track: false }),
        ).unwrap();
        await dispatch(cachePlaylist(playlist));
      } catch (error) {
        if (STALE_CACHE_CODES.some(code => code === errorCode(error))) {
          dispatch(util.prefetch('playlists', undefined, { force: true }));
        }
        throw error;
      } finally {
        dispatch(editSettled(editId));
      }
    };

    const previousRequest =
      lastRequestByPlaylistId.get(playlistId) ?? Promise.resolve();
    const request = previousRequest.then(sendEdit, sendEdit);
    lastRequestByPlaylistId.set(playlistId, request);
    return request;
  };
