import { normalizePastedText } from '../text/normalizePastedText';
import { toCoordinatesFormValues, type AddressFormValues } from './addressForm';
import { findAddress } from './booking/findAddress';
import { findCoordinates } from './booking/findCoordinates';
import { findAddressType, findHeading, findName } from './booking/findName';
import { findVenuePhone } from './booking/findVenuePhone';
import { splitBookingText } from './booking/splitBookingText';

export const MAX_BOOKING_LENGTH = 10_000;

/** `values` has a key only for a value that was found, so it can be spread over the form's values. */
export type BookingResult =
  | { status: 'found'; values: Partial<AddressFormValues> }
  | { status: 'nothingFound' }
  | { status: 'tooLong'; maxLength: number };

/** Reads a place from a pasted or recognised confirmation, message or map share. */
export function parseBooking(bookingText: string): BookingResult {
  if (bookingText.length > MAX_BOOKING_LENGTH) {
    return { status: 'tooLong', maxLength: MAX_BOOKING_LENGTH };
  }
  const text = normalizePastedText(bookingText);
  const segments = splitBookingText(text);

  const addressZh = findAddress(segments, 'zh');
  const addressEn = findAddress(segments, 'en');
  // A segment that has words besides the address, as in "the Lotus Hotel is at 8 Hehua Road", can hold the name.
  const nameSegments = segments.filter(segment =>
    [addressZh, addressEn].every(
      address => !(address?.segments.includes(segment) && address.text.includes(segment.text)),
    ),
  );
  const addressIndex = segments.findIndex(segment => segment === addressZh?.segments[0]);
  const nameZh = findName(nameSegments, 'zh') ?? findHeading(segments.slice(0, Math.max(0, addressIndex)));
  const nameEn = findName(nameSegments, 'en');
  const phone = findVenuePhone(segments, text);
  const coordinates = findCoordinates(text);

  const values: Partial<AddressFormValues> = {
    ...(nameZh !== undefined && { nameZh }),
    ...(nameEn !== undefined && { nameEn }),
    ...(addressZh !== null && { addressZh: addressZh.text }),
    ...(addressEn !== null && { addressEn: addressEn.text }),
    ...(phone !== undefined && { phone }),
    ...(coordinates !== null && toCoordinatesFormValues(coordinates)),
  };
  if (Object.keys(values).length === 0) {
    return { status: 'nothingFound' };
  }
  const type = findAddressType([nameZh, nameEn].join(' '), text);
  return { status: 'found', values: type === undefined ? values : { ...values, type } };
}
