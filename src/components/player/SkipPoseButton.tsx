import type { Stream } from '@remanso/core/model/playback';
import {
  findAvoidedSegments,
  findSkippableSegment,
} from '@remanso/core/rules/poseTimeline';
import type { FC } from 'react';
import { useVocabulary } from '../../hooks/catalog/useVocabulary';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import { useAppSelector } from '../../hooks/useStore';
import { useWords } from '../../hooks/useWords';
import type { PlaybackController } from '../../services/player/playbackController';
import { selectAvoidedPoses } from '../../store/catalog/selectors';
import { Button } from '../common';

interface Props {
  controller: PlaybackController;
  stream: Stream;
}

/** Shown shortly before and during a segment of the member's avoided poses. */
export const SkipPoseButton: FC<Props> = ({ controller, stream }) => {
  const { t } = useWords();
  const { nameOf } = useVocabulary();
  const avoidedPoseIds = useAppSelector(selectAvoidedPoses);
  const segments = findAvoidedSegments(
    stream.timeline,
    avoidedPoseIds,
    stream.durationSec,
  );
  const segment = usePlaybackState(controller, state =>
    findSkippableSegment(segments, state.positionSec),
  );

  return (
    segment && (
      <Button
        icon="debug-step-over"
        label={t('player.poses.skip', { pose: nameOf(segment.poseId) })}
        onPress={() => controller.seekTo(segment.endSec)}
      />
    )
  );
};
