import {
  MAX_PLAYLIST_ITEMS,
  MAX_PLAYLIST_NAME_LENGTH,
} from '@remanso/core/model/playlists';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../account/tables';
import { item } from '../catalog/tables';
import { moment } from '../db/columns';

export const playlists = pgTable(
  'playlists',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    name: text().notNull(),
    theme: text().notNull().default(''),
    poseTags: text().array().notNull().default([]),
    updatedAt: moment().notNull(),
  },
  table => [
    index().on(table.userId),
    check(
      'playlists_name_length',
      sql`char_length(${table.name}) between 1 and ${MAX_PLAYLIST_NAME_LENGTH}`.inlineParams(),
    ),
  ],
);

export const playlistItems = pgTable(
  'playlist_items',
  {
    playlistId: uuid()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    contentId: item(),
    position: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.playlistId, table.contentId] }),
    unique().on(table.playlistId, table.position),
    check(
      'playlist_items_position',
      sql`${table.position} between 0 and ${MAX_PLAYLIST_ITEMS - 1}`.inlineParams(),
    ),
  ],
);
