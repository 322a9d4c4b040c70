import { useNavigation } from '@react-navigation/native';
import { buildDriverCard } from '../../domain/addresses/buildDriverCard';
import { useStores } from '../../hooks/useStores';

/** Opens Driver Mode on one address, with the other saved addresses a swipe away. */
export function useShowAddressToDriver(addressId: string): () => void {
  const navigation = useNavigation();
  const { addressStore } = useStores();
  return () =>
    navigation.navigate('DriverMode', {
      cards: addressStore.records.map(buildDriverCard),
      initialIndex: addressStore.records.findIndex(address => address.id === addressId),
    });
}
