import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { VirtualList } from '../../components/VirtualList';
import { hasRestrictions } from '../../domain/allergens/formatRestrictions';
import { getAllergenStatus } from '../../domain/allergens/getAllergenStatus';
import type { MenuItem } from '../../domain/menu/menuItem';
import type { AnalyzedScan } from '../../domain/menuScan/analyzeMenuScan';
import { groupItemsByStatus, type StatusFilter } from '../../domain/menuScan/groupItemsByStatus';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { spacing } from '../../theme/spacing';
import type { RootStackParamList, ScreenProps } from '../routes';
import { MenuItemCard } from './MenuItemCard';
import { MenuPendingScreen } from './MenuPendingScreen';
import { AllergyNoteCard } from './order/AllergyNoteCard';
import { OrderBar } from './order/OrderBar';
import { OtherTextCard } from './OtherTextCard';
import { ScanPhotoStrip } from './ScanPhotoStrip';
import { ScanSummary } from './ScanSummary';
import { useAnalyzedScan } from './useAnalyzedScan';

const FILTERS: { value: StatusFilter; name: string }[] = [
  { value: 'all', name: 'All' },
  { value: 'flagged', name: 'Flagged' },
  { value: 'unknown', name: 'Unknown' },
  { value: 'other', name: 'Other' },
];

const EMPTY_MESSAGES: Record<StatusFilter, string> = {
  all: 'No dish names could be read, so nothing was checked for allergens. Try a closer, sharper photo.',
  flagged: 'Nothing is flagged. Recipes vary, so still ask the staff.',
  unknown: 'Every dish here is either flagged or in the dictionary.',
  other: 'Every dish here is either flagged or unknown.',
};

export const MenuResultScreen = observer(function MenuResultScreen({ route }: ScreenProps<'MenuResult'>) {
  const state = useAnalyzedScan(route.params.scanId);
  return state.status === 'ready' ? (
    <MenuResult key={route.params.scanId} scan={state.scan} {...route.params} />
  ) : (
    <MenuPendingScreen status={state.status} />
  );
});

type MenuResultProps = RootStackParamList['MenuResult'] & { scan: AnalyzedScan };

const MenuResult = observer(function MenuResult({ scan, scanId, failures }: MenuResultProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { trip } = useStores().tripStore;
  const [filter, setFilter] = useState<StatusFilter>('all');
  const groups = useMemo(() => groupItemsByStatus(scan.items, trip), [scan, trip]);
  const hasRedAlert = groups.flagged.some(item => getAllergenStatus(item, trip) === 'contains');

  useEffect(() => {
    const isNewScan = failures !== undefined;
    if (isNewScan && hasRedAlert) {
      haptics.playEffect('alert');
    }
  }, [failures, hasRedAlert, haptics]);

  // With nothing to flag, "Flagged 0" would read as an all-clear.
  const filterOptions = FILTERS.filter(({ value }) => value !== 'flagged' || hasRestrictions(trip)).map(
    ({ value, name }) => ({ value, label: `${name} ${groups[value].length}` }),
  );
  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar
          title="Menu"
          actions={
            <IconButton icon={Search} label="Search dictionary" onPress={() => navigation.navigate('Dictionary')} />
          }
        />
      }
    >
      <VirtualList
        data={groups[filter]}
        keyExtractor={item => item.normalizedName}
        renderItem={renderMenuItem}
        initialNumToRender={4}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="md">
            <ScanPhotoStrip scanId={scanId} pages={scan.pages} />
            <ScanSummary scanId={scanId} groups={groups} failures={failures} />
            {scan.items.length > 0 && <SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />}
          </Column>
        }
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyMessage}>
            {EMPTY_MESSAGES[filter]}
          </Text>
        }
        ListFooterComponent={
          <Column gap="md">
            <OtherTextCard texts={scan.otherTexts} />
            <AllergyNoteCard />
          </Column>
        }
      />
      <OrderBar />
    </Screen>
  );
});

function renderMenuItem({ item }: { item: MenuItem }) {
  return <MenuItemCard item={item} />;
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  emptyMessage: { padding: spacing.xl },
});
