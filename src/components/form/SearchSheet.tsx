import Check from 'lucide-react-native/icons/check';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Tag } from '../Tag';
import { SearchableRows } from './SearchableRows';

interface SearchOption<Id> {
  id: Id;
  title: string;
  subtitle?: string;
  /** Other text that finds the option. */
  keywords?: readonly string[];
}

interface SearchSheetProps<Id> {
  title: string;
  searchLabel: string;
  options: readonly SearchOption<Id>[];
  selectedId: Id | null;
  onSelect: (id: Id) => void;
  onClose: () => void;
}

/** Picks one option from a long, searchable list. */
export function SearchSheet<Id extends string>({
  title,
  searchLabel,
  options,
  selectedId,
  onSelect,
  onClose,
}: SearchSheetProps<Id>) {
  function selectOption(id: Id) {
    onClose();
    onSelect(id);
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchableRows
        searchLabel={searchLabel}
        items={options}
        getSearchTexts={getSearchTexts}
        renderRow={option => (
          <ListRow
            title={option.title}
            subtitle={option.subtitle}
            trailing={false}
            value={option.id === selectedId && <Tag icon={Check} label="Selected" tone="primary" />}
            onPress={() => selectOption(option.id)}
          />
        )}
      />
    </Sheet>
  );
}

function getSearchTexts({ title, keywords = [] }: SearchOption<string>): string[] {
  return [title, ...keywords];
}
