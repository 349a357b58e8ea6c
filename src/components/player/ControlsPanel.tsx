import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '../../theme';
import { Row } from '../common';

export interface ControlSlots {
  captions: ReactNode;
  poseGuide: ReactNode;
  skipButton: ReactNode;
  heading: ReactNode;
  scrubber: ReactNode;
  transport: ReactNode;
  options: ReactNode;
}

/** Below or beside the media. The details scroll on overflow; the controls stay fixed. */
export const ControlsPanel: FC<ControlSlots> = ({
  captions,
  poseGuide,
  skipButton,
  heading,
  scrubber,
  transport,
  options,
}) => (
  <View style={styles.panel}>
    <ScrollView
      tabIndex={0}
      style={!poseGuide && styles.collapsed}
      contentContainerStyle={styles.grow}
    >
      {captions}
      {poseGuide && <View style={styles.poses}>{poseGuide}</View>}
      <View style={styles.heading}>{heading}</View>
    </ScrollView>
    <View style={styles.skipButton}>{skipButton}</View>
    <View style={[styles.controls, !poseGuide && styles.grow]}>
      <View style={styles.scrubber}>{scrubber}</View>
      {transport}
      <Row wrap gap={6} style={styles.options}>
        {options}
      </Row>
    </View>
  </View>
);

const styles = StyleSheet.create({
  panel: { ...COLUMN, flex: 1 },
  collapsed: { flexGrow: 0 },
  grow: { flexGrow: 1 },
  poses: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.chips,
  },
  heading: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.chips },
  skipButton: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.chips },
  controls: {
    minHeight: '40%',
    justifyContent: 'space-evenly',
    gap: 4,
    paddingBottom: SPACE.cards,
  },
  scrubber: { paddingHorizontal: SPACE.gutter },
  options: { justifyContent: 'center' },
});
