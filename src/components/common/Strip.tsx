import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useColumnMargin } from '../../hooks/useLayout';
import { SPACE } from '../../theme';

const SHADOW_ROOM = 10;

interface Props {
  gap?: number;
  children: ReactNode;
}

/** A row that scrolls sideways, from one edge of the window to the other. */
export const Strip: FC<Props> = ({ gap = SPACE.chips, children }) => {
  const inset = useColumnMargin() + SPACE.gutter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -inset }]}
      contentContainerStyle={[
        styles.content,
        { gap, paddingHorizontal: inset },
      ]}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginVertical: -SHADOW_ROOM,
  },
  content: { paddingVertical: SHADOW_ROOM },
});
