import type { PlaylistItemEdit } from '@remanso/core/model/playlists';
import type { FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { Card, ListRow, Sheet } from '../common';
import type { ItemAction } from './itemActions';

export interface ItemMenu {
  title: string;
  actions: ItemAction[];
}

interface Props extends ItemMenu {
  open: boolean;
  onEdit: (edit: PlaylistItemEdit) => void;
  onClose: () => void;
}

export const ItemMenuSheet: FC<Props> = ({
  open,
  title,
  actions,
  onEdit,
  onClose,
}) => {
  const { t } = useWords();

  const handleSelect = (edit: PlaylistItemEdit): void => {
    onClose();
    onEdit(edit);
  };

  return (
    <Sheet open={open} title={title} onClose={onClose}>
      <Card rows>
        {actions.map(({ name, icon, edit }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`library.actions.${name}`)}
            danger={name === 'remove'}
            trailing={false}
            onPress={() => handleSelect(edit)}
          />
        ))}
      </Card>
    </Sheet>
  );
};
