import type { RecordingKind } from '@remanso/core/model/catalog';
import { useDeferredValue, type FC, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { FullScreen } from '../../hooks/player/useFullScreen';
import type { PlaybackController } from '../../services/player/playbackController';
import { RADII, SPACE } from '../../theme';
import { LETTERBOX_COLOR } from '../../theme/player';
import { ControlsOverlay } from './ControlsOverlay';
import { ControlsPanel, type ControlSlots } from './ControlsPanel';
import { BAR_HEIGHT } from './PlayerBar';

interface Props extends ControlSlots {
  controller: PlaybackController;
  kind: RecordingKind;
  fullScreen: FullScreen;
  topBar: ReactNode;
  media: ReactNode;
  captions: ReactNode;
}

/** `media` has the same position in the tree in every layout, so rotation does not remount it. */
export const PlayerLayout: FC<Props> = ({
  controller,
  kind,
  fullScreen,
  topBar,
  media,
  captions,
  ...controls
}) => {
  // The first render mounts only the media, so loading starts before the controls render.
  const showControls = useDeferredValue(true, false);
  const isFullScreen = kind === 'video' && fullScreen.isEnabled;

  return (
    <SafeAreaView edges={isFullScreen ? [] : undefined} style={styles.fill}>
      {!isFullScreen && (
        <View style={styles.topBar}>{showControls && topBar}</View>
      )}
      <View style={[styles.body, fullScreen.isLandscape && styles.sideBySide]}>
        <View
          style={[
            styles.media,
            isFullScreen ? styles.fullScreen : styles[kind],
          ]}
        >
          {media}
          {showControls && !isFullScreen && captions}
        </View>
        {!isFullScreen && (
          <View
            style={
              fullScreen.isLandscape || kind === 'video'
                ? styles.fill
                : styles.underArtwork
            }
          >
            {showControls && <ControlsPanel {...controls} />}
          </View>
        )}
      </View>
      {showControls && isFullScreen && (
        <ControlsOverlay
          controller={controller}
          topBar={topBar}
          captions={captions}
          {...controls}
        />
      )}
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: { minHeight: BAR_HEIGHT },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  media: { overflow: 'hidden', justifyContent: 'flex-end' },
  fullScreen: { flex: 1, backgroundColor: LETTERBOX_COLOR },
  video: {
    width: '100%',
    aspectRatio: 16 / 9,
    backgroundColor: LETTERBOX_COLOR,
  },
  audio: {
    flex: 1,
    margin: SPACE.gutter,
    marginTop: SPACE.chips,
    marginBottom: SPACE.cards,
    borderRadius: RADII.hero,
  },
  underArtwork: { flexBasis: 360, flexGrow: 0.15, maxHeight: '66%' },
});
