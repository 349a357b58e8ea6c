import { skipToken } from '@reduxjs/toolkit/query';
import type { CaptionTrack } from '@remanso/core/model/playback';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCaptionTrack } from '../../hooks/player/useCaptionTrack';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import { useWords } from '../../hooks/useWords';
import { getCaptionText } from '../../services/player/captionCues';
import type { PlaybackController } from '../../services/player/playbackController';
import { useCaptionsQuery } from '../../services/player/StreamService';
import { SPACE } from '../../theme';
import { Button } from '../common';
import { CaptionText } from './CaptionText';

interface Props {
  controller: PlaybackController;
  tracks: CaptionTrack[];
}

export const Captions: FC<Props> = ({ controller, tracks }) => {
  const { t } = useWords();
  const track = useCaptionTrack(tracks);
  const {
    data: cues = [],
    isError,
    refetch,
  } = useCaptionsQuery(track?.url ?? skipToken);
  const text = usePlaybackState(controller, state =>
    getCaptionText(cues, state.positionSec),
  );

  if (!track) {
    return null;
  }
  if (isError && cues.length === 0) {
    return (
      <Button
        kind="soft"
        label={t('player.captions.failed')}
        style={styles.retry}
        onPress={refetch}
      />
    );
  }
  return (
    <View style={styles.cueArea}>
      {text !== '' && <CaptionText text={text} />}
    </View>
  );
};

const styles = StyleSheet.create({
  // Reserves two lines, so that the content below does not move between cues.
  cueArea: { minHeight: 72, justifyContent: 'center', pointerEvents: 'none' },
  retry: { alignSelf: 'center', margin: SPACE.cards },
});
