import type { Playlist } from '@remanso/core/model/playlists';
import compact from 'lodash/compact';
import type { FC, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlaylistFormat } from '../../hooks/library/usePlaylistFormat';
import { useWords } from '../../hooks/useWords';
import { RADII } from '../../theme';
import { Poster } from '../catalog/Poster';
import { Icon, ListRow } from '../common';

interface Props {
  playlist: Playlist;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export const PlaylistRow: FC<Props> = ({ playlist, trailing, onPress }) => {
  const { name, theme, itemIds, posterUrl } = playlist;
  const { t } = useWords();
  const { recordingLanguage, formatDuration } = usePlaylistFormat();
  const durationSec = playlist.durationSec[recordingLanguage];
  const summary = compact([
    t('catalog.classes', { count: itemIds.length }),
    durationSec > 0 && formatDuration(durationSec),
  ]).join(' · ');

  return (
    <ListRow
      title={name}
      line={compact([theme, summary]).join('\n')}
      leading={
        <Poster url={posterUrl} style={styles.poster}>
          {posterUrl === null && (
            <Icon name="playlist-play" size={28} tone="brand" />
          )}
        </Poster>
      }
      trailing={trailing}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  poster: {
    width: 64,
    height: 64,
    marginLeft: -6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
});
