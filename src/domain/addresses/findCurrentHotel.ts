import type { City } from '../cities/city';
import type { Address } from './address';

/** The newest saved hotel in `city`, or else the newest anywhere. `addresses` is in the order of creation. */
export function findCurrentHotel(addresses: readonly Address[], city: City | undefined): Address | undefined {
  const hotels = addresses.filter(address => address.type === 'hotel').reverse();
  // A bare name inside an address is often a street in another city, such as Shanghai's 南京东路.
  const isInCity = ({ addressZh }: Address) =>
    city !== undefined && (addressZh.startsWith(city.nameZh) || addressZh.includes(`${city.nameZh}市`));
  return hotels.find(isInCity) ?? hotels[0];
}
