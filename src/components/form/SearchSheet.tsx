import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTextSearch } from '../../domain/search/searchText';
import { spacing } from '../../theme/spacing';
import { SpotIllustration } from '../art/SpotIllustration';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Tag } from '../Tag';
import { VirtualRowGroup } from '../VirtualRowGroup';
import { SearchField } from './SearchField';

interface SearchOption {
  id: string;
  title: string;
  subtitle?: string;
  /** Other text that finds the option. */
  keywords: readonly string[];
}

interface SearchSheetProps {
  title: string;
  searchLabel: string;
  /** Memoise it: the search index is rebuilt when it changes. */
  options: readonly SearchOption[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  onClose: () => void;
}

/** Picks one option from a long, searchable list. */
export function SearchSheet({ title, searchLabel, options, selectedId, onSelect, onClose }: SearchSheetProps) {
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(
    () => createTextSearch(options, option => [option.title, ...option.keywords]),
    [options],
  );
  const deferredQuery = useDeferredValue(query);
  const matchingOptions = useMemo(() => searchOptions(deferredQuery), [searchOptions, deferredQuery]);

  function selectOption(id: string) {
    onClose();
    onSelect(id);
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <VirtualRowGroup
        items={matchingOptions}
        getKey={option => option.id}
        renderRow={option => (
          <ListRow
            title={option.title}
            subtitle={option.subtitle}
            trailing={option.id === selectedId && <Tag icon={Check} label="Selected" tone="primary" />}
            onPress={() => selectOption(option.id)}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<SpotIllustration icon={SearchX} />}
            title="No matches"
            message="Check the spelling, or type just the first few letters."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
