import Copy from 'lucide-react-native/icons/copy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Soup from 'lucide-react-native/icons/soup';
import { observer } from 'mobx-react-lite';
import { SpotIllustration } from '../../../components/art/SpotIllustration';
import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { TopBar } from '../../../components/TopBar';
import { buildAllergyNote } from '../../../domain/cards/buildAllergyNote';
import { buildOrderCard } from '../../../domain/order/buildOrderCard';
import { useCopyText } from '../../../hooks/useCopyText';
import { useStores } from '../../../hooks/useStores';
import type { ScreenProps } from '../../routes';
import { MenuPendingScreen } from '../MenuPendingScreen';
import { OrderLineCard } from './OrderLineCard';
import { OrderTotalRow } from './OrderTotalRow';

export const OrderScreen = observer(function OrderScreen({ navigation }: ScreenProps<'Order'>) {
  const { contentStore, orderStore, preferenceStore, tripStore } = useStores();
  const copyText = useCopyText();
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
      topBar={<TopBar actions={clearButton} />}
      footer={<Button label="Show to server" icon={MessageSquareText} onPress={showOrder} />}
    >
      <ScreenTitle title="Your order" />
      {lines.map(line => (
        <OrderLineCard key={line.id} line={line} menuIndex={dictionary.menuIndex} />
      ))}
      <RowGroup>
        <OrderTotalRow total={total} />
        {allergyNote && (
          <ListRow
            title="Copy allergy note"
            subtitle={`For the remarks field (备注) of a WeChat order.\n${allergyNote.zh}`}
            trailing={<IconTile icon={Copy} size={44} isRound />}
            onPress={() => copyText(allergyNote.zh)}
          />
        )}
      </RowGroup>
    </Screen>
  );
});
