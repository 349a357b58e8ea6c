import type { PoseCue } from '@remanso/core/model/catalog';
import { findPoseIndex } from '@remanso/core/rules/poseTimeline';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import { useScreenShape } from '../../hooks/player/useScreenShape';
import { useWords } from '../../hooks/useWords';
import type { PlaybackController } from '../../services/player/playbackController';
import { AppText } from '../common';

interface Props {
  controller: PlaybackController;
  timeline: PoseCue[];
}

/** The current and next pose, in type that is legible at two metres. */
export const PoseGuide: FC<Props> = ({ controller, timeline }) => {
  const { t } = useWords();
  const { nameOf } = useVocabulary();
  const { isTall, isLandscape } = useScreenShape();
  const compactVariant = isLandscape ? 'title' : 'figure';
  const index = usePlaybackState(controller, state =>
    findPoseIndex(timeline, state.positionSec),
  );
  const [current, next] = [timeline[index], timeline[index + 1]];

  return (
    <View style={styles.guide}>
      {isTall && (
        <AppText variant="eyebrow" tone="brand">
          {t('player.poses.now')}
        </AppText>
      )}
      <AppText
        variant={isTall ? 'brand' : compactVariant}
        maxFontSizeMultiplier={1.2}
      >
        {current ? nameOf(current.poseId) : t('player.poses.beforeFirst')}
      </AppText>
      <AppText
        variant={isTall ? 'figure' : 'section'}
        tone="muted"
        maxFontSizeMultiplier={1.2}
      >
        {next
          ? t('player.poses.next', { pose: nameOf(next.poseId) })
          : t('player.poses.last')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({ guide: { gap: 2 } });
