import type { FC } from 'react';
import { IconButton, Page, TopBar } from '../components/common';
import { DeletePlaylistButton } from '../components/library/DeletePlaylistButton';
import { PlaylistContent } from '../components/library/PlaylistContent';
import { PlaylistLoader } from '../components/library/PlaylistLoader';
import { useWords } from '../hooks/useWords';
import { SCREENS, type ScreenProps } from '../navigation/screens';

export const PlaylistScreen: FC<ScreenProps<'Playlist'>> = ({
  navigation,
  route,
}) => {
  const { id } = route.params;
  const { t } = useWords();
  return (
    <PlaylistLoader id={id}>
      {playlist => (
        <Page
          fixed
          header={
            <TopBar>
              <IconButton
                icon="pencil-outline"
                label={t('library.editPlaylist')}
                onPress={() =>
                  navigation.navigate(SCREENS.editPlaylist, { id })
                }
              />
              <DeletePlaylistButton playlist={playlist} />
            </TopBar>
          }
        >
          <PlaylistContent key={id} playlist={playlist} />
        </Page>
      )}
    </PlaylistLoader>
  );
};
