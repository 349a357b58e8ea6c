import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '../../theme';
import { Row } from '../common';

export type ControlSlots = Record<
  'poseGuide' | 'skipButton' | 'heading' | 'scrubber' | 'transport' | 'options',
  ReactNode
>;

/** Below or beside the media. The details scroll on overflow; the controls stay fixed. */
export const ControlsPanel: FC<ControlSlots> = ({
  poseGuide,
  skipButton,
  heading,
  scrubber,
  transport,
  options,
}) => (
  <View style={styles.panel}>
    <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
      <View style={styles.poses}>
        {poseGuide}
        {skipButton}
      </View>
      {heading}
    </ScrollView>
    <View style={styles.controls}>
      {scrubber}
      {transport}
      <Row wrap style={styles.options}>
        {options}
      </Row>
    </View>
  </View>
);

const styles = StyleSheet.create({
  panel: { ...COLUMN, flex: 1 },
  details: { flexGrow: 1, paddingHorizontal: SPACE.gutter },
  poses: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.cards,
    paddingVertical: SPACE.chips,
  },
  controls: {
    flexGrow: 0.4,
    justifyContent: 'space-evenly',
    gap: 4,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.cards,
  },
  options: { justifyContent: 'center' },
});
