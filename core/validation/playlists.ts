import { array, number, object, type InferType, type StringSchema } from 'yup';
import {
  MAX_PLAYLIST_ITEMS,
  MAX_PLAYLIST_NAME_LENGTH,
  MAX_PLAYLIST_POSE_TAGS,
  MAX_PLAYLIST_THEME_LENGTH,
} from '../model/playlists';
import { setOf, slug, text, uuid } from './fields';

/** Single-line text. `maxLength` counts code points, as PostgreSQL does. */
const createLineSchema = (maxLength: number): StringSchema =>
  text(Infinity)
    .transform((value: unknown) =>
      typeof value === 'string'
        ? value.normalize().replace(/\s+/g, ' ')
        : value,
    )
    .test(
      'maxCodePoints',
      `\${path} must be at most ${maxLength} characters`,
      value => [...(value ?? '')].length <= maxLength,
    );

const nameSchema = createLineSchema(MAX_PLAYLIST_NAME_LENGTH).min(1);
const themeSchema = createLineSchema(MAX_PLAYLIST_THEME_LENGTH);
const poseTagsSchema = setOf(slug(), MAX_PLAYLIST_POSE_TAGS);

export const playlistDetailsSchema = object({
  name: nameSchema.required(),
  theme: themeSchema.default(''),
  poseTags: poseTagsSchema.default([]),
});
export type PlaylistDetails = InferType<typeof playlistDetailsSchema>;

export const newPlaylistSchema = playlistDetailsSchema.shape({
  itemIds: array(slug()).max(MAX_PLAYLIST_ITEMS).default([]),
});
export type NewPlaylist = InferType<typeof newPlaylistSchema>;

export const playlistPatchSchema = object({
  name: nameSchema,
  theme: themeSchema,
  poseTags: poseTagsSchema,
});

export const addItemSchema = object({ contentId: slug() });

export const moveItemSchema = object({
  index: number().integer().min(0).lessThan(MAX_PLAYLIST_ITEMS).required(),
});

export const playlistItemParams = object({ id: uuid(), contentId: slug() });
