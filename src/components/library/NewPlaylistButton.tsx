import { MAX_PLAYLISTS } from '@remanso/core/model/playlists';
import type { FC } from 'react';
import { useWords } from '../../hooks/useWords';
import { Button, Note } from '../common';

interface Props {
  playlistCount: number;
  onPress: () => void;
}

export const NewPlaylistButton: FC<Props> = ({ playlistCount, onPress }) => {
  const { t } = useWords();
  return playlistCount >= MAX_PLAYLISTS ? (
    <Note text={t('errors.too_many_playlists')} />
  ) : (
    <Button
      kind="outline"
      icon="plus"
      label={t('library.newPlaylist')}
      onPress={onPress}
    />
  );
};
