import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Soup from 'lucide-react-native/icons/soup';
import { observer } from 'mobx-react-lite';
import { SpotIllustration } from '../../../components/art/SpotIllustration';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { DeleteButton } from '../../../components/DeleteButton';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { EmptyState } from '../../../components/EmptyState';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { TopBar } from '../../../components/TopBar';
import { VirtualList } from '../../../components/VirtualList';
import { buildAllergyNote } from '../../../domain/cards/buildAllergyNote';
import { buildOrderCard } from '../../../domain/order/buildOrderCard';
import { useStores } from '../../../hooks/useStores';
import { spacing } from '../../../theme/spacing';
import type { ScreenProps } from '../../routes';
import { MenuPendingScreen } from '../MenuPendingScreen';
import { AllergyNoteCard } from './AllergyNoteCard';
import { OrderLineCard } from './OrderLineCard';
import { OrderTotalRow } from './OrderTotalRow';

export const OrderScreen = observer(function OrderScreen({ navigation }: ScreenProps<'Order'>) {
  const { contentStore, orderStore, preferenceStore, tripStore } = useStores();

  const { dictionary } = contentStore;
  const { lines, total } = orderStore;
  if (dictionary.status !== 'ready') {
    return <MenuPendingScreen status={dictionary.status} />;
  }
  if (lines.length === 0) {
    return (
      <Screen>
        <EmptyState
          illustration={<SpotIllustration icon={Soup} />}
          title="Your order is empty"
          message="Tap + on any dish in a scan or the dictionary to add it."
        >
          <Button label="Back to the dishes" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const allergyNote = buildAllergyNote(tripStore.trip, preferenceStore.preferences.allergyCardOptions);
  const showOrder = () => navigation.navigate('ShowCard', { cards: [buildOrderCard(lines, allergyNote)] });
  const clearButton = (
    <DeleteButton
      label="Delete order"
      title="Delete this order?"
      message="Every dish is taken off it, ready for the next meal."
      onDelete={() => orderStore.clearOrder()}
    />
  );
  return (
    <Screen
      isScrollable={false}
      topBar={<TopBar actions={clearButton} />}
      footer={<Button label="Show to server" icon={MessageSquareText} onPress={showOrder} />}
    >
      <VirtualList
        data={lines}
        keyExtractor={line => line.id}
        renderItem={({ item }) => <OrderLineCard line={item} menuIndex={dictionary.menuIndex} />}
        contentContainerStyle={{ gap: spacing.md }}
        ListHeaderComponent={
          <Column gap="md">
            <ScreenTitle title="Your order" />
            <RowGroup>
              <OrderTotalRow total={total} />
            </RowGroup>
          </Column>
        }
        ListFooterComponent={<AllergyNoteCard />}
      />
      {/* When a line is removed, the next line's buttons take its place. */}
      <DoubleTapGuard key={lines.length} />
    </Screen>
  );
});
