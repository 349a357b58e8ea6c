import type { Language } from './language';

export const MAX_PLAYLISTS = 100;
export const MAX_PLAYLIST_ITEMS = 50;
export const MAX_PLAYLIST_NAME_LENGTH = 60;
export const MAX_PLAYLIST_THEME_LENGTH = 30;
export const MAX_PLAYLIST_POSE_TAGS = 10;

export interface Playlist {
  id: string;
  userId: string;
  name: string;
  /** Free text; empty when unset. */
  theme: string;
  /** Vocabulary ids of kind `pose`. */
  poseTags: string[];
  /** In play order. Includes withdrawn items and omits scheduled ones. */
  itemIds: string[];
  /** Total length of the available items, by preferred recording language. */
  durationSec: Record<Language, number>;
  /** Poster of the first available item. */
  posterUrl: string | null;
  updatedAt: string;
}

export type PlaylistItemEdit =
  | { type: 'add'; contentId: string }
  | { type: 'remove'; contentId: string }
  | { type: 'move'; contentId: string; index: number };
