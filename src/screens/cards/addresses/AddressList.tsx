import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plane from 'lucide-react-native/icons/plane';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { AddressCard } from '../../../components/addresses/AddressCard';
import { AddressIllustration } from '../../../components/art/AddressIllustration';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { NoMatchesState } from '../../../components/NoMatchesState';
import { RowGroup } from '../../../components/RowGroup';
import { VirtualList } from '../../../components/VirtualList';
import { createTextSearch } from '../../../domain/search/searchText';
import { useStores } from '../../../hooks/useStores';
import { spacing } from '../../../theme/spacing';

export const AddressList = observer(function AddressList({ query }: { query: string }) {
  const navigation = useNavigation();
  const addresses = useStores().addressStore.records;
  const searchAddresses = useMemo(
    () =>
      createTextSearch([...addresses].reverse(), ({ label, nameEn, nameZh, addressEn, addressZh, notes }) => [
        label,
        nameEn,
        nameZh,
        addressEn,
        addressZh,
        notes,
      ]),
    [addresses],
  );
  return (
    <VirtualList
      data={searchAddresses(query)}
      keyExtractor={address => address.id}
      renderItem={({ item }) => <AddressCard address={item} />}
      contentContainerStyle={{ gap: spacing.md }}
      ListEmptyComponent={addresses.length === 0 ? <FirstAddressPrompt /> : <NoMatchesState />}
      ListHeaderComponent={
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Plane} size={44} />}
            title="Airports and stations"
            subtitle="Ready to show to a driver"
            onPress={() => navigation.navigate('Destinations')}
          />
        </RowGroup>
      }
    />
  );
});

function FirstAddressPrompt() {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<AddressIllustration />}
      title="Save your hotel first"
      message="Most drivers read only Chinese. Keep the address here and show it, even with no signal."
    >
      <Button
        label="Paste from a booking"
        icon={ClipboardPaste}
        onPress={() => navigation.navigate('EditAddress', { isImporting: true })}
      />
      <Button label="Type an address" tone="primary" onPress={() => navigation.navigate('EditAddress', {})} />
    </EmptyState>
  );
}
