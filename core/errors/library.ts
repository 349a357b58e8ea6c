import { MAX_PLAYLIST_ITEMS, MAX_PLAYLISTS } from '../model/playlists';

export const LIBRARY_ERRORS = {
  not_playable: [400, 'A playlist item must be a video or audio recording.'],
  duplicate_item: [409, 'Already in this playlist'],
  playlist_full: [409, `A playlist is limited to ${MAX_PLAYLIST_ITEMS} items.`],
  too_many_playlists: [
    409,
    `An account is limited to ${MAX_PLAYLISTS} playlists.`,
  ],
} as const;
