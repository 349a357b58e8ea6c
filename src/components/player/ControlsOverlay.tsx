import type { FC, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useControlsVisibility } from '../../hooks/player/useControlsVisibility';
import { useWords } from '../../hooks/useWords';
import type { PlaybackController } from '../../services/player/playbackController';
import { RADII, SPACE, themedStyles } from '../../theme';
import { Fill, Row, Touchable } from '../common';
import type { ControlSlots } from './ControlsPanel';

const SCREEN_READER_ACTIONS = [{ name: 'activate' }];

interface Props extends ControlSlots {
  controller: PlaybackController;
  topBar: ReactNode;
  captions: ReactNode;
}

/** Covers a full-screen video. A tap toggles the controls; a screen reader's activation keeps them visible. */
export const ControlsOverlay: FC<Props> = ({
  controller,
  topBar,
  captions,
  poseGuide,
  skipButton,
  heading,
  scrubber,
  transport,
  options,
}) => {
  const styles = useStyles();
  const { t } = useWords();
  const { isVisible, toggleVisibility, disableAutoHide } =
    useControlsVisibility(controller);

  return (
    <>
      <StatusBar hidden />
      <Touchable
        aria-label={t('player.controls')}
        aria-expanded={isVisible}
        accessibilityActions={SCREEN_READER_ACTIONS}
        style={[StyleSheet.absoluteFill, isVisible && styles.scrim]}
        onAccessibilityAction={disableAutoHide}
        onPress={toggleVisibility}
      />
      {/* Stays mounted while hidden, so that an open sheet or a drag is not interrupted. */}
      <SafeAreaView
        aria-hidden={!isVisible}
        style={[styles.layer, !isVisible && styles.hidden]}
      >
        {topBar}
        <View style={styles.transport}>{transport}</View>
        <View style={styles.footer}>
          <Row wrap>
            <Fill style={styles.heading}>{heading}</Fill>
            {isVisible && skipButton}
            {options}
          </Row>
          {scrubber}
        </View>
      </SafeAreaView>
      {!isVisible && (
        <SafeAreaView style={styles.layer}>
          <Row wrap style={styles.header}>
            {poseGuide && (
              <View style={[styles.scrim, styles.poseGuide]}>{poseGuide}</View>
            )}
            {skipButton}
          </Row>
          {captions}
        </SafeAreaView>
      )}
    </>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  layer: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
  header: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: SPACE.cards,
    pointerEvents: 'box-none',
  },
  transport: { alignSelf: 'center' },
  footer: { paddingHorizontal: SPACE.sections, paddingBottom: SPACE.cards },
  heading: { minWidth: 200 },
  poseGuide: {
    maxWidth: 280,
    paddingHorizontal: SPACE.padding,
    paddingVertical: SPACE.cards,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
}));
