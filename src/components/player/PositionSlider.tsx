import { clockTime } from '@remanso/core/rules/playback';
import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import { useWords } from '../../hooks/useWords';
import type { PlaybackController } from '../../services/player/playbackController';
import { AppText, Row } from '../common';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  controller: PlaybackController;
  dragPositionSec: number | null;
  children: ReactNode;
}

/** Wraps the track with the elapsed and remaining time, and the slider role for screen readers. */
export const PositionSlider: FC<Props> = ({
  controller,
  dragPositionSec,
  children,
}) => {
  const { t } = useWords();
  const positionSec = usePlaybackState(controller, state =>
    state.ended ? state.durationSec : Math.floor(state.positionSec),
  );
  const { durationSec } = controller.getState();
  const dispositionSec = dragPositionSec ?? positionSec;

  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={dispositionSec}
      aria-valuetext={t('player.partOfTotal', {
        part: clockTime(dispositionSec),
        total: clockTime(durationSec),
      })}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'increment'
          ? controller.skipForward()
          : controller.skipBackward()
      }
    >
      {children}
      <Row style={styles.times}>
        <AppText variant="label" tone="muted" style={styles.time}>
          {clockTime(dispositionSec)}
        </AppText>
        <AppText variant="label" tone="muted" style={styles.time}>
          −{clockTime(durationSec - dispositionSec)}
        </AppText>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  times: {
    justifyContent: 'space-between',
    marginTop: -10,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
});
