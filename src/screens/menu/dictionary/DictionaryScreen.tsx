import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import History from 'lucide-react-native/icons/history';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useState } from 'react';
import { Column } from '../../../components/Column';
import { SearchField } from '../../../components/form/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TopBar } from '../../../components/TopBar';
import { NO_DISH_FILTERS } from '../../../domain/dishSearch/filterDishes';
import { useStores } from '../../../hooks/useStores';
import { spacing } from '../../../theme/spacing';
import type { ScreenProps } from '../../routes';
import { MenuPendingScreen } from '../MenuPendingScreen';
import { OrderBar } from '../order/OrderBar';
import { DishFilterChips } from './DishFilterChips';
import { DishResults } from './DishResults';

export const DictionaryScreen = observer(function DictionaryScreen({ navigation }: ScreenProps<'Dictionary'>) {
  const { dictionary } = useStores().contentStore;
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_DISH_FILTERS);
  // The results render after the keystroke or tap has been shown.
  const deferredQuery = useDeferredValue(query);
  const deferredFilters = useDeferredValue(filters);
  if (dictionary.status !== 'ready') {
    return <MenuPendingScreen status={dictionary.status} />;
  }

  const actions = (
    <>
      <IconButton icon={History} label="Scanned menus" onPress={() => navigation.navigate('ScanHistory')} />
      <IconButton icon={ClipboardPaste} label="Paste menu text" onPress={() => navigation.navigate('PasteMenu', {})} />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar
          title={
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3} style={{ alignSelf: 'flex-start' }}>
              Dishes
            </Text>
          }
          actions={actions}
        />
      }
    >
      <Column gap="sm" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <SearchField label="English, Chinese or pinyin" value={query} onChange={setQuery} />
        <DishFilterChips filters={filters} onChange={setFilters} />
      </Column>
      <DishResults
        query={deferredQuery}
        filters={deferredFilters}
        menuIndex={dictionary.menuIndex}
        searchIndex={dictionary.searchIndex}
        onChangeFilters={setFilters}
      />
      <OrderBar />
    </Screen>
  );
});
