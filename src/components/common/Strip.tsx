import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../theme';

const SHADOW_ROOM = 10;

interface Props {
  gap?: number;
  children: ReactNode;
}

/** A row that scrolls sideways, through the page's gutters. */
export const Strip: FC<Props> = ({ gap = SPACE.chips, children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={[styles.content, { gap }]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACE.gutter,
    marginVertical: -SHADOW_ROOM,
  },
  content: { paddingHorizontal: SPACE.gutter, paddingVertical: SHADOW_ROOM },
});
