import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTextSearch } from '../../domain/search/searchText';
import { spacing } from '../../theme/spacing';
import { NoMatchesState } from '../NoMatchesState';
import { VirtualRowGroup } from '../VirtualRowGroup';
import { SearchField } from './SearchField';

interface SearchableRowsProps<Item> {
  searchLabel: string;
  /** The search index is rebuilt when `items` or `getSearchTexts` changes, so keep both stable. */
  items: readonly Item[];
  getSearchTexts: (item: Item) => readonly string[];
  renderRow: (item: Item) => ReactElement;
}

/** A search field above the rows that match it. */
export function SearchableRows<Item extends { id: string }>(props: SearchableRowsProps<Item>) {
  const { searchLabel, items, getSearchTexts, renderRow } = props;
  const [query, setQuery] = useState('');
  const searchItems = useMemo(() => createTextSearch(items, getSearchTexts), [items, getSearchTexts]);
  // The rows render after the keystroke has been shown.
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(
    () => (
      <VirtualRowGroup
        items={searchItems(deferredQuery)}
        getKey={item => item.id}
        renderRow={renderRow}
        emptyState={<NoMatchesState />}
      />
    ),
    [searchItems, deferredQuery, renderRow],
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      {rows}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
