import type { FC } from 'react';
import { PlaylistForm } from '../components/library/PlaylistForm';
import { PlaylistLoader } from '../components/library/PlaylistLoader';
import { useWords } from '../hooks/useWords';
import type { ScreenProps } from '../navigation/screens';
import { useUpdatePlaylistMutation } from '../services/library/PlaylistService';

export const EditPlaylistScreen: FC<ScreenProps<'EditPlaylist'>> = ({
  navigation,
  route,
}) => {
  const { t } = useWords();
  const [updatePlaylist] = useUpdatePlaylistMutation();
  return (
    <PlaylistLoader id={route.params.id}>
      {({ id, name, theme, poseTags }) => (
        <PlaylistForm
          title={t('library.editPlaylist')}
          submitLabel={t('common.save')}
          defaultValues={{ name, theme, poseTags }}
          onSubmit={details => updatePlaylist({ ...details, id }).unwrap()}
          onSaved={() => navigation.goBack()}
        />
      )}
    </PlaylistLoader>
  );
};
