import type { ContentCard } from '../model/catalog';
import type { Language } from '../model/language';
import { MAX_PLAYLIST_ITEMS, type PlaylistItemEdit } from '../model/playlists';

export const hasRecording = (card: ContentCard): boolean =>
  card.recordings.length > 0;

/** Skips withdrawn items. An item with no recording in `language` counts its default one. */
export const sumDurationSec = (
  cards: ContentCard[],
  language: Language,
): number =>
  cards
    .filter(card => !card.withdrawn)
    .map(
      card =>
        card.recordings.find(recording => recording.language === language) ??
        card,
    )
    .reduce((total, { durationSec }) => total + durationSec, 0);

/** Returns the error code that adding `contentId` would fail with, if any. */
export const getAddErrorCode = (
  itemIds: string[],
  contentId: string,
): 'duplicate_item' | 'playlist_full' | undefined => {
  if (itemIds.includes(contentId)) {
    return 'duplicate_item';
  }
  return itemIds.length >= MAX_PLAYLIST_ITEMS ? 'playlist_full' : undefined;
};

/** Idempotent, so a pending edit can be applied to a list that already reflects it. */
export const applyItemEdit = (
  itemIds: string[],
  edit: PlaylistItemEdit,
): string[] => {
  const isPresent = itemIds.includes(edit.contentId);
  const otherIds = itemIds.filter(id => id !== edit.contentId);
  switch (edit.type) {
    case 'add':
      return isPresent ? itemIds : [...itemIds, edit.contentId];
    case 'remove':
      return otherIds;
    case 'move':
      return isPresent
        ? [
            ...otherIds.slice(0, edit.index),
            edit.contentId,
            ...otherIds.slice(edit.index),
          ]
        : itemIds;
  }
};
