import type { Address } from '../domain/addresses/address';
import { findCurrentHotel } from '../domain/addresses/findCurrentHotel';
import { useStores } from './useStores';

/** Call it in an `observer` component. */
export function useCurrentHotel(): Address | undefined {
  const { addressStore, contentStore, tripStore } = useStores();
  return findCurrentHotel(addressStore.records, contentStore.citiesById.get(tripStore.trip.cityId));
}
