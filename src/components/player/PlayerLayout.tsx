import type { RecordingKind } from '@remanso/core/model/catalog';
import { useDeferredValue, type FC, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useScreenShape } from '../../hooks/player/useScreenShape';
import type { PlaybackController } from '../../services/player/playbackController';
import { useColumnMargin } from '../../hooks/useLayout';
import { RADII, SPACE } from '../../theme';
import { LETTERBOX_COLOR } from '../../theme/player';
import { ControlsOverlay } from './ControlsOverlay';
import { ControlsPanel, type ControlSlots } from './ControlsPanel';
import { BAR_HEIGHT } from './PlayerBar';

interface Props extends ControlSlots {
  controller: PlaybackController;
  kind: RecordingKind;
  isFullScreen: boolean;
  topBar: ReactNode;
  media: ReactNode;
}

/** `media` has the same position in the tree in every layout, so rotation does not remount it. */
export const PlayerLayout: FC<Props> = ({
  controller,
  kind,
  isFullScreen,
  topBar,
  media,
  ...slots
}) => {
  const { isLandscape, isTall } = useScreenShape();
  const columnMargin = useColumnMargin();
  const artworkMargin = SPACE.gutter + (isLandscape ? 0 : columnMargin);
  // The first render mounts only the media, so loading starts before the controls render.
  const showControls = useDeferredValue(true, false);
  const showPanel = showControls && !isFullScreen;
  // Captions would cover the teacher in a small video, so they go below it if they fit.
  const hasCaptionsInPanel = kind === 'video' && isTall;
  const hasFixedHeight =
    kind === 'video' && !isFullScreen && Boolean(slots.poseGuide);

  return (
    <SafeAreaView edges={isFullScreen ? [] : undefined} style={styles.fill}>
      {!isFullScreen && (
        <View style={styles.topBar}>{showPanel && topBar}</View>
      )}
      <View style={[styles.fill, isLandscape && styles.sideBySide]}>
        <View
          style={[
            hasFixedHeight ? styles.widescreen : styles.fill,
            kind === 'audio' && [
              styles.artwork,
              { marginHorizontal: artworkMargin },
            ],
            isFullScreen && styles.letterbox,
          ]}
        >
          {media}
          {showPanel && !hasCaptionsInPanel && slots.captions}
        </View>
        {!isFullScreen && (
          <View style={hasFixedHeight ? styles.fill : styles.compactPanel}>
            {showPanel && (
              <ControlsPanel
                {...slots}
                captions={hasCaptionsInPanel && slots.captions}
              />
            )}
          </View>
        )}
      </View>
      {showControls && isFullScreen && (
        <ControlsOverlay controller={controller} topBar={topBar} {...slots} />
      )}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { minHeight: BAR_HEIGHT },
  sideBySide: { flexDirection: 'row' },
  widescreen: { width: '100%', aspectRatio: 16 / 9 },
  letterbox: { backgroundColor: LETTERBOX_COLOR },
  artwork: {
    overflow: 'hidden',
    marginTop: SPACE.chips,
    marginBottom: SPACE.cards,
    borderRadius: RADII.hero,
  },
  compactPanel: { flexBasis: 340, flexGrow: 0.15, maxHeight: '100%' },
});
