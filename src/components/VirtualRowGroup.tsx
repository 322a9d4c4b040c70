import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/spacing';
import { Divider } from './Divider';
import { VirtualList } from './VirtualList';

interface VirtualRowGroupProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Content above the rows, which scrolls with them. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** Any number of rows, drawn as one card. */
export function VirtualRowGroup<Item>({ items, getKey, renderRow, header, emptyState }: VirtualRowGroupProps<Item>) {
  const styles = useStyles();
  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}>
          {index > 0 && <Divider isInset />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
