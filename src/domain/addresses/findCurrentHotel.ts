import type { City } from '../cities/city';
import type { Address } from './address';

const STREET_SUFFIX = /^[东西南北中]?(?:路|大?[街道])/;

/** The newest saved hotel in `city`, or else the newest anywhere. `addresses` is in the order of creation. */
export function findCurrentHotel(addresses: readonly Address[], city: City | undefined): Address | undefined {
  const hotels = addresses.filter(address => address.type === 'hotel').reverse();
  return hotels.find(hotel => city !== undefined && isInCity(hotel, city)) ?? hotels[0];
}

/** Bookings often omit the city from the Chinese address, and give it in the hotel's name or the English address. */
function isInCity({ addressZh, nameZh, addressEn }: Address, city: City): boolean {
  // A city's name is often a street in another city, such as Shanghai's 南京东路.
  const hasChineseName = [addressZh, nameZh]
    .flatMap(text => text.split(city.nameZh).slice(1))
    .some(followingText => !STREET_SUFFIX.test(followingText));
  const englishParts = addressEn.replace(/'/g, '’').split(',');
  return hasChineseName || englishParts.some(part => part.replace(/\d/g, '').trim() === city.nameEn);
}
