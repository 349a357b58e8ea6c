import { useNavigation } from '@react-navigation/native';
import type { Playlist, PlaylistItemEdit } from '@remanso/core/model/playlists';
import { useState, type FC } from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useEditPlaylistItems } from '../../hooks/library/useEditPlaylistItems';
import { usePlaylistCards } from '../../hooks/library/usePlaylistCards';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../hooks/useWords';
import { SCREENS } from '../../navigation/screens';
import { EmptyNotice } from '../common';
import { getItemActions } from './itemActions';
import { ItemMenuSheet, type ItemMenu } from './ItemMenuSheet';
import { PlaylistHeader } from './PlaylistHeader';
import { getRowHeight, PlaylistItem } from './PlaylistItem';
import { SortableList } from './SortableList';

interface Props {
  playlist: Playlist;
}

export const PlaylistContent: FC<Props> = ({ playlist }) => {
  const { id, itemIds } = playlist;
  const { t } = useWords();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const toast = useToast();
  const editItems = useEditPlaylistItems();
  const cards = usePlaylistCards(itemIds);
  // `menu` outlives `isMenuOpen`, so the sheet keeps its content while it closes.
  const [menu, setMenu] = useState<ItemMenu>({ title: '', actions: [] });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const handleAdd = (): void =>
    navigation.navigate(SCREENS.playlistSearch, { id });

  const handleOpenMenu = (itemMenu: ItemMenu): void => {
    setMenu(itemMenu);
    setIsMenuOpen(true);
  };

  const handleEdit = async (edit: PlaylistItemEdit): Promise<void> => {
    if (!(await editItems(playlist, edit))) {
      return;
    }
    if (edit.type === 'move') {
      AccessibilityInfo.announceForAccessibility(
        t('library.moved', { position: edit.index + 1, total: itemIds.length }),
      );
    } else {
      toast.confirm(t('library.removed'));
    }
  };

  const header = (
    <PlaylistHeader playlist={playlist} cards={cards} onAdd={handleAdd} />
  );

  return (
    <>
      {itemIds.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          {header}
          <EmptyNotice
            icon="playlist-plus"
            title={t('library.noItems')}
            line={t('library.noItemsLine')}
            action={{ label: t('library.addClasses'), onPress: handleAdd }}
          />
        </ScrollView>
      ) : (
        <SortableList
          ids={itemIds}
          rowHeight={getRowHeight(fontScale)}
          header={header}
          renderRow={(contentId, index) => (
            <PlaylistItem
              card={cards[index]}
              actions={getItemActions(itemIds, contentId)}
              onEdit={handleEdit}
              onOpenMenu={handleOpenMenu}
            />
          )}
          onMove={(contentId, index) =>
            handleEdit({ type: 'move', contentId, index })
          }
        />
      )}
      <ItemMenuSheet
        {...menu}
        open={isMenuOpen}
        onEdit={handleEdit}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
