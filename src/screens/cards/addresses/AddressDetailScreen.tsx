import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { DirectionButtons } from '../../../components/addresses/DirectionButtons';
import { useShowAddressToDriver } from '../../../components/addresses/useShowAddressToDriver';
import { DeleteButton } from '../../../components/DeleteButton';
import { CallButton } from '../../../components/emergency/CallButton';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { TopBar } from '../../../components/TopBar';
import { ADDRESS_TYPE_NAMES, getAddressTitle, type Address } from '../../../domain/addresses/address';
import { useStores } from '../../../hooks/useStores';
import type { ScreenProps } from '../../routes';
import { ChineseAddressCard } from './ChineseAddressCard';

export const AddressDetailScreen = observer(function AddressDetailScreen({
  navigation,
  route,
}: ScreenProps<'AddressDetail'>) {
  const { addressId } = route.params;
  const { addressStore } = useStores();
  const showToDriver = useShowAddressToDriver(addressId);
  const address = addressStore.findRecord(addressId);
  if (!address) {
    return null;
  }

  const actions = (
    <>
      <IconButton icon={Pencil} label="Edit" onPress={() => navigation.navigate('EditAddress', { addressId })} />
      <DeleteButton
        title="Delete this address?"
        message={`“${getAddressTitle(address)}” is removed from this phone.`}
        onDelete={() => addressStore.deleteRecord(addressId).then(() => navigation.goBack())}
      />
    </>
  );
  return (
    <Screen
      topBar={<TopBar actions={actions} />}
      footer={<DirectionButtons target={address} onShowToDriver={showToDriver} />}
    >
      <ScreenTitle title={getAddressTitle(address)} subtitle={ADDRESS_TYPE_NAMES[address.type]} />
      {(address.nameZh !== '' || address.addressZh !== '') && (
        <ChineseAddressCard {...address} copiedText={address.addressZh || address.nameZh} />
      )}
      <AddressFacts address={address} />
    </Screen>
  );
});

function AddressFacts({ address: { nameEn, addressEn, phone, notes, coordinates } }: { address: Address }) {
  const englishText = [nameEn, addressEn].filter(Boolean).join('\n');
  return (
    <RowGroup>
      {englishText !== '' && <ListRow title="In English" subtitle={englishText} />}
      {phone !== '' && (
        <ListRow title="Phone" subtitle={phone} action={<CallButton name={phone} phoneNumber={phone} />} />
      )}
      {coordinates && <ListRow title="Coordinates" subtitle={`${coordinates.lat}, ${coordinates.lng}`} />}
      {notes !== '' && <ListRow title="Notes" subtitle={notes} />}
    </RowGroup>
  );
}
