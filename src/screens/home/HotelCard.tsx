import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { AddressCard } from '../../components/addresses/AddressCard';
import { ADDRESS_ICONS } from '../../components/addresses/addressIcons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useCurrentHotel } from '../../hooks/useCurrentHotel';
import { useStores } from '../../hooks/useStores';

/** Leads Home after arrival. A trip with no date may have begun, so it shows a saved hotel too. */
export const HotelCard = observer(function HotelCard() {
  const navigation = useNavigation();
  const { phase } = useStores().tripStore;
  const hotel = useCurrentHotel();
  if (hotel) {
    return phase.kind !== 'upcoming' && <AddressCard address={hotel} overline="Your hotel" />;
  }
  return (
    phase.kind === 'arrived' && (
      <RowGroup>
        <ListRow
          leading={<IconTile icon={ADDRESS_ICONS.hotel} size={44} />}
          title="Save your hotel"
          subtitle="Paste your booking, and show it to any driver."
          onPress={() => navigation.navigate('EditAddress', { isImporting: true })}
        />
      </RowGroup>
    )
  );
});
