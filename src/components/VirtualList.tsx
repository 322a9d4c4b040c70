import type { Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '../theme/spacing';

/** A virtualised list with the screen's margins. Put it in a `Screen` with `isScrollable={false}`. */
export function VirtualList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default of 21 viewports makes each search keystroke render rows that are far off screen.
      windowSize={5}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
