import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { FC, ReactElement, RefAttributes } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';

const Gap: FC = () => <View style={styles.gap} />;

/** A long list of cards, with the page's spacing, for a `<Page fixed>`. */
export const CardList = <Item,>(
  props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactElement => (
  <FlashList
    keyboardDismissMode="on-drag"
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={{ disabled: true }}
    ItemSeparatorComponent={Gap}
    contentContainerStyle={styles.content}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.chips,
    paddingBottom: SPACE.gutter,
  },
  gap: { height: SPACE.cards },
});
