import type { ContentCard, ContentType } from '@remanso/core/model/catalog';
import type { PlaylistDetails } from '@remanso/core/validation/playlists';
import { uniq } from 'lodash-es';
import type { Context } from '../../../backend/src/context';
import {
  createPlaylist,
  listPlaylists,
} from '../../../backend/src/library/queries';
import { EXPIRED_EMAIL, MEMBER_EMAIL, TEACHER_EMAIL } from '../logins';
import { seeded } from '../random';

interface PlaylistTemplate extends PlaylistDetails {
  /** One item is picked per entry. */
  types: ContentType[];
  matches: (card: ContentCard) => boolean;
}

const MAX_DURATION_SEC = 30 * 60;

const MORNING: PlaylistTemplate = {
  name: 'Before the house wakes',
  theme: 'Energy',
  poseTags: [],
  types: ['pranayama', 'practice', 'meditation'],
  matches: ({ benefits }) => benefits.includes('waking-energised'),
};

const HIPS: PlaylistTemplate = {
  name: 'Working toward pigeon',
  theme: 'Hips',
  poseTags: ['eka-pada-rajakapotasana', 'balasana'],
  types: ['practice', 'practice', 'practice', 'practice', 'practice'],
  matches: ({ poses }) => poses.includes('eka-pada-rajakapotasana'),
};

const EVENING: PlaylistTemplate = {
  name: 'Evening wind-down',
  theme: 'Sleep',
  poseTags: ['balasana', 'savasana'],
  types: ['pranayama', 'practice', 'meditation', 'sound-bath'],
  matches: ({ benefits }) => benefits.includes('sleep'),
};

const TEMPLATES_BY_EMAIL: Record<string, PlaylistTemplate[]> = {
  [MEMBER_EMAIL]: [MORNING, HIPS, EVENING],
  [EXPIRED_EMAIL]: [MORNING],
  [TEACHER_EMAIL]: [EVENING, HIPS],
};

export const loadPlaylists = async (
  context: Context,
  userId: string,
  email: string,
): Promise<void> => {
  // An interrupted load runs again, and must not create duplicates.
  const existingPlaylists = await listPlaylists(context.db, userId);
  const templates =
    TEMPLATES_BY_EMAIL[email]?.slice(existingPlaylists.length) ?? [];
  const shortClasses = [...context.catalog.shelf().cards.values()].filter(
    card => card.durationSec <= MAX_DURATION_SEC,
  );

  for (const { types, matches, ...details } of templates) {
    const random = seeded(`${email}/${details.name}`);
    const candidates = shortClasses.filter(matches);
    const itemIds = uniq(
      types.map(
        type => random.pick(candidates.filter(card => card.type === type)).id,
      ),
    );
    await createPlaylist(context, userId, { ...details, itemIds });
  }
};
