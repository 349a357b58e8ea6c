import type { Playlist } from '@remanso/core/model/playlists';
import { sumDurationSec } from '@remanso/core/rules/playlists';
import type { LiveCatalog } from '../catalog/liveCatalog';
import type { PlaylistRow } from './queries';

/** Scheduled items have no card, so they are omitted from every field. */
export const serializePlaylist = (
  catalog: LiveCatalog,
  row: PlaylistRow,
): Playlist => {
  const cards = row.itemIds
    .map(catalog.card)
    .filter(card => card !== undefined);
  return {
    ...row,
    itemIds: cards.map(card => card.id),
    durationSec: {
      en: sumDurationSec(cards, 'en'),
      es: sumDurationSec(cards, 'es'),
    },
    posterUrl: cards.find(card => !card.withdrawn)?.posterUrl ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
};
