import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { FC, ReactElement, RefAttributes } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumnMargin } from '../../hooks/useLayout';
import { SPACE } from '../../theme';

const Gap: FC = () => <View style={styles.gap} />;

/** A long list of cards, with the page's spacing, for a `<Page fixed>`. */
export const CardList = <Item,>(
  props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactElement => {
  // On a tablet the list spans the window, so that it does not clip a Strip.
  const margin = useColumnMargin();
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Gap}
      style={{ marginHorizontal: -margin }}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: margin + SPACE.gutter },
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: SPACE.chips,
    paddingBottom: SPACE.gutter,
  },
  gap: { height: SPACE.cards },
});
