import { MAX_PLAYLIST_ITEMS } from '@remanso/core/model/playlists';
import type { FC } from 'react';
import { AppText, Button, Page, TopBar } from '../components/common';
import { PlaylistLoader } from '../components/library/PlaylistLoader';
import { PlaylistSearch } from '../components/library/PlaylistSearch';
import { useWords } from '../hooks/useWords';
import type { ScreenProps } from '../navigation/screens';

export const PlaylistSearchScreen: FC<ScreenProps<'PlaylistSearch'>> = ({
  navigation,
  route,
}) => {
  const { t } = useWords();
  return (
    <PlaylistLoader id={route.params.id}>
      {playlist => (
        <Page
          fixed
          header={
            <TopBar title={t('library.addClasses')}>
              <AppText aria-live="polite" variant="caption" tone="muted">
                {t('library.itemCount', {
                  total: playlist.itemIds.length,
                  max: MAX_PLAYLIST_ITEMS,
                })}
              </AppText>
              <Button
                kind="plain"
                label={t('common.done')}
                onPress={() => navigation.goBack()}
              />
            </TopBar>
          }
        >
          <PlaylistSearch playlist={playlist} />
        </Page>
      )}
    </PlaylistLoader>
  );
};
