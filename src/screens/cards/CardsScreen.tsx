import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/spacing';
import type { TabScreenProps } from '../routes';
import { AddressList } from './addresses/AddressList';
import { PhraseList } from './phrases/PhraseList';

const SECTIONS = [
  { value: 'phrases', label: 'Phrases' },
  { value: 'addresses', label: 'Addresses' },
] as const;

export function CardsScreen({ navigation, route }: TabScreenProps<'Cards'>) {
  const section = route.params?.section ?? 'phrases';
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query ?? '');

  const addButton =
    section === 'phrases' ? (
      <IconButton icon={Plus} label="New card" tone="primaryFill" onPress={() => navigation.navigate('EditCard', {})} />
    ) : (
      <IconButton
        icon={Plus}
        label="New address"
        tone="primaryFill"
        onPress={() => navigation.navigate('EditAddress', {})}
      />
    );
  return (
    <Screen isScrollable={false}>
      <Column gap="sm" style={styles.header}>
        {query === null ? (
          <ScreenTitle
            title="Cards"
            accessory={
              <>
                <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />
                {addButton}
              </>
            }
          />
        ) : (
          <Row>
            <Column flex={1}>
              <SearchField label={`Search ${section}`} value={query} onChange={setQuery} autoFocus />
            </Column>
            <TextButton label="Cancel" onPress={() => setQuery(null)} />
          </Row>
        )}
        <SegmentedControl
          options={SECTIONS}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      </Column>
      {section === 'phrases' ? <PhraseList query={deferredQuery} /> : <AddressList query={deferredQuery} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
