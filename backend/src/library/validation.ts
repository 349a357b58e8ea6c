import { getAddErrorCode, hasRecording } from '@remanso/core/rules/playlists';
import type { NewPlaylist } from '@remanso/core/validation/playlists';
import type { LiveCatalog } from '../catalog/liveCatalog';
import { Refusal } from '../http/Refusal';

export const assertCanAddItem = (
  catalog: LiveCatalog,
  itemIds: string[],
  contentId: string,
): void => {
  const card = catalog.card(contentId);
  if (!card || card.withdrawn) {
    throw new Refusal('not_found', `Item ${contentId} is not available.`);
  }
  if (!hasRecording(card)) {
    throw new Refusal('not_playable');
  }
  const errorCode = getAddErrorCode(itemIds, contentId);
  if (errorCode) {
    throw new Refusal(errorCode);
  }
};

export const assertKnownPoses = (
  catalog: LiveCatalog,
  poseTags: string[],
): void => {
  const { terms } = catalog.shelf();
  for (const tag of poseTags) {
    if (!terms.some(({ id, kind }) => id === tag && kind === 'pose')) {
      throw new Refusal(
        'invalid_input',
        `poseTags contains ${tag}, which is not a pose id.`,
      );
    }
  }
};

export const assertValidPlaylist = (
  catalog: LiveCatalog,
  { poseTags, itemIds }: NewPlaylist,
): void => {
  assertKnownPoses(catalog, poseTags);
  itemIds.forEach((contentId, index) =>
    assertCanAddItem(catalog, itemIds.slice(0, index), contentId),
  );
};
