import type { PlaylistItemEdit } from '@remanso/core/model/playlists';
import type { IconName } from '../common';

export interface ItemAction {
  name: 'moveToTop' | 'moveUp' | 'moveDown' | 'moveToBottom' | 'remove';
  icon: IconName;
  edit: PlaylistItemEdit;
}

/** The actions of a row's menu, which are also its accessibility actions. */
export const getItemActions = (
  itemIds: string[],
  contentId: string,
): ItemAction[] => {
  const currentIndex = itemIds.indexOf(contentId);
  const lastIndex = itemIds.length - 1;
  const moveTo = (index: number): PlaylistItemEdit => ({
    type: 'move',
    contentId,
    index,
  });
  const actions: ItemAction[] = [];
  if (currentIndex > 0) {
    actions.push(
      { name: 'moveToTop', icon: 'arrow-collapse-up', edit: moveTo(0) },
      { name: 'moveUp', icon: 'arrow-up', edit: moveTo(currentIndex - 1) },
    );
  }
  if (currentIndex < lastIndex) {
    actions.push(
      { name: 'moveDown', icon: 'arrow-down', edit: moveTo(currentIndex + 1) },
      {
        name: 'moveToBottom',
        icon: 'arrow-collapse-down',
        edit: moveTo(lastIndex),
      },
    );
  }
  actions.push({
    name: 'remove',
    icon: 'playlist-remove',
    edit: { type: 'remove', contentId },
  });
  return actions;
};
