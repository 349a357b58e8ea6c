import { isActive } from '@remanso/core/rules/playbackState';
import type { FC } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePlaybackState } from '../../hooks/player/usePlaybackState';
import { useWords } from '../../hooks/useWords';
import type { PlaybackController } from '../../services/player/playbackController';
import { SPACE, themedStyles, useColors } from '../../theme';
import { Icon, IconButton, Row, Touchable } from '../common';

interface Props {
  controller: PlaybackController;
}

export const TransportControls: FC<Props> = ({ controller }) => {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useWords();
  const isPlaybackActive = usePlaybackState(controller, isActive);
  const isBuffering =
    usePlaybackState(controller, state => state.buffering) && isPlaybackActive;

  return (
    <Row gap={SPACE.sections} style={styles.row}>
      <IconButton
        icon="rewind-15"
        size={40}
        label={t('player.back')}
        style={styles.skip}
        onPress={controller.skipBackward}
      />
      <Touchable
        aria-label={t(isPlaybackActive ? 'player.pause' : 'player.play')}
        aria-busy={isBuffering}
        style={styles.main}
        onPress={isPlaybackActive ? controller.pause : controller.play}
      >
        {isBuffering ? (
          <ActivityIndicator aria-hidden size="large" color={colors.page} />
        ) : (
          <Icon
            name={isPlaybackActive ? 'pause' : 'play'}
            size={44}
            tone="page"
          />
        )}
      </Touchable>
      <IconButton
        icon="fast-forward-15"
        size={40}
        label={t('player.forward')}
        style={styles.skip}
        onPress={controller.skipForward}
      />
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  row: { justifyContent: 'center' },
  skip: { width: 72, height: 72 },
  main: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 40,
    backgroundColor: colors.ink,
  },
}));
