import type { Playlist } from '@remanso/core/model/playlists';
import type { FC, ReactElement } from 'react';
import { usePlaylists } from '../../hooks/library/usePlaylists';
import { useWords } from '../../hooks/useWords';
import { EmptyNotice, Page, TopBar, Waiting } from '../common';

interface Props {
  id: string;
  children: (playlist: Playlist) => ReactElement;
}

/** Renders `children` with the playlist, or a page for its loading, error or deleted state. */
export const PlaylistLoader: FC<Props> = ({ id, children }) => {
  const { t } = useWords();
  const { playlists, isFetching, error, refetch } = usePlaylists();
  const playlist = playlists?.find(candidate => candidate.id === id);

  if (playlist) {
    return children(playlist);
  }
  return (
    <Page header={<TopBar />}>
      {isFetching || error ? (
        <Waiting error={error} onRetry={refetch} />
      ) : (
        <EmptyNotice icon="playlist-remove" title={t('library.deleted')} />
      )}
    </Page>
  );
};
