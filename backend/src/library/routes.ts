import { uuidParams } from '@remanso/core/validation/fields';
import {
  addItemSchema,
  moveItemSchema,
  newPlaylistSchema,
  playlistItemParams,
  playlistPatchSchema,
} from '@remanso/core/validation/playlists';
import type { Context } from '../context';
import { route, type Route } from '../http/route';
import { editItems } from './editItems';
import {
  createPlaylist,
  deletePlaylist,
  getPlaylist,
  listPlaylists,
  updatePlaylistDetails,
} from './queries';
import { serializePlaylist } from './serialize';
import { assertKnownPoses, assertValidPlaylist } from './validation';

export const libraryRoutes = (context: Context): Route[] => {
  const { db, catalog } = context;
  return [
    route({
      method: 'get',
      path: '/playlists',
      access: 'account',
      async handle({ userId }) {
        const rows = await listPlaylists(db, userId);
        return { items: rows.map(row => serializePlaylist(catalog, row)) };
      },
    }),
    route({
      method: 'post',
      path: '/playlists',
      access: 'account',
      body: newPlaylistSchema,
      status: 201,
      async handle({ userId, body }) {
        assertValidPlaylist(catalog, body);
        const row = await createPlaylist(context, userId, body);
        return serializePlaylist(catalog, row);
      },
    }),
    route({
      method: 'get',
      path: '/playlists/:id',
      access: 'account',
      params: uuidParams,
      handle: async ({ userId, params: { id } }) =>
        serializePlaylist(catalog, await getPlaylist(db, { userId, id })),
    }),
    route({
      method: 'patch',
      path: '/playlists/:id',
      access: 'account',
      params: uuidParams,
      body: playlistPatchSchema,
      async handle({ userId, params: { id }, body }) {
        assertKnownPoses(catalog, body.poseTags ?? []);
        const row = await updatePlaylistDetails(context, { userId, id }, body);
        return serializePlaylist(catalog, row);
      },
    }),
    route({
      method: 'delete',
      path: '/playlists/:id',
      access: 'account',
      params: uuidParams,
      handle: ({ userId, params: { id } }) =>
        deletePlaylist(db, { userId, id }),
    }),
    route({
      method: 'post',
      path: '/playlists/:id/items',
      access: 'account',
      params: uuidParams,
      body: addItemSchema,
      handle: ({ userId, params: { id }, body: { contentId } }) =>
        editItems(context, { userId, id }, { type: 'add', contentId }),
    }),
    route({
      method: 'patch',
      path: '/playlists/:id/items/:contentId',
      access: 'account',
      params: playlistItemParams,
      body: moveItemSchema,
      handle: ({ userId, params: { id, contentId }, body: { index } }) =>
        editItems(context, { userId, id }, { type: 'move', contentId, index }),
    }),
    route({
      method: 'delete',
      path: '/playlists/:id/items/:contentId',
      access: 'account',
      params: playlistItemParams,
      handle: ({ userId, params: { id, contentId } }) =>
        editItems(context, { userId, id }, { type: 'remove', contentId }),
    }),
  ];
};
