import { MAX_PLAYLISTS } from '@remanso/core/model/playlists';
import type {
  NewPlaylist,
  PlaylistDetails,
} from '@remanso/core/validation/playlists';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { Refusal } from '../http/Refusal';
import { playlistItems, playlists } from './tables';

/** Its `itemIds` include scheduled items, which responses must omit. */
export type PlaylistRow = typeof playlists.$inferSelect & { itemIds: string[] };

export interface PlaylistKey {
  userId: string;
  id: string;
}

const ORDERED_ITEM_IDS = sql<string[]>`to_json(array(
  select content_id from playlist_items
  where playlist_id = playlists.id order by position))`;

const matchPlaylist = ({ userId, id }: PlaylistKey): SQL | undefined =>
  and(eq(playlists.id, id), eq(playlists.userId, userId));

const selectPlaylists = (db: Database) =>
  db
    .select({ ...getTableColumns(playlists), itemIds: ORDERED_ITEM_IDS })
    .from(playlists);

const insertItems = async (
  tx: Database,
  playlistId: string,
  itemIds: string[],
): Promise<void> => {
  if (itemIds.length > 0) {
    await tx.insert(playlistItems).values(
      itemIds.map((contentId, position) => ({
        playlistId,
        contentId,
        position,
      })),
    );
  }
};

export const listPlaylists = (
  db: Database,
  userId: string,
): Promise<PlaylistRow[]> =>
  selectPlaylists(db)
    .where(eq(playlists.userId, userId))
    .orderBy(desc(playlists.updatedAt), playlists.id);

export const getPlaylist = async (
  db: Database,
  key: PlaylistKey,
): Promise<PlaylistRow> => {
  const [playlist] = await selectPlaylists(db).where(matchPlaylist(key));
  if (!playlist) {
    throw new Refusal('not_found', `Playlist ${key.id} does not exist.`);
  }
  return playlist;
};

export const createPlaylist = (
  { db, now }: Context,
  userId: string,
  { itemIds, ...details }: NewPlaylist,
): Promise<PlaylistRow> =>
  db.transaction(async tx => {
    // The lock on the user row serializes concurrent checks of MAX_PLAYLISTS.
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) {
      throw new Refusal('unauthorized');
    }
    const playlistCount = await tx.$count(
      playlists,
      eq(playlists.userId, userId),
    );
    if (playlistCount >= MAX_PLAYLISTS) {
      throw new Refusal('too_many_playlists');
    }
    const [playlist] = await tx
      .insert(playlists)
      .values({ ...details, userId, updatedAt: now() })
      .returning();
    await insertItems(tx, playlist!.id, itemIds);
    return { ...playlist!, itemIds };
  });

export const updatePlaylistDetails = async (
  { db, now }: Context,
  key: PlaylistKey,
  details: Partial<PlaylistDetails>,
): Promise<PlaylistRow> => {
  await db
    .update(playlists)
    .set({ ...details, updatedAt: now() })
    .where(matchPlaylist(key));
  return getPlaylist(db, key);
};

/** Replaces the items with `transform(itemIds)`. If `transform` throws, nothing changes. */
export const updatePlaylistItems = (
  { db, now }: Context,
  key: PlaylistKey,
  transform: (itemIds: string[]) => string[],
): Promise<PlaylistRow> =>
  db.transaction(async tx => {
    // Updating first locks the playlist row, which serializes concurrent edits.
    await tx
      .update(playlists)
      .set({ updatedAt: now() })
      .where(matchPlaylist(key));
    const playlist = await getPlaylist(tx, key);
    const itemIds = transform(playlist.itemIds);
    await tx.delete(playlistItems).where(eq(playlistItems.playlistId, key.id));
    await insertItems(tx, key.id, itemIds);
    return { ...playlist, itemIds };
  });

export const deletePlaylist = async (
  db: Database,
  key: PlaylistKey,
): Promise<void> => {
  await db.delete(playlists).where(matchPlaylist(key));
};
