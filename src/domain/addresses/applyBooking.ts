import { toAddressFormValues, type AddressFormValues } from './addressForm';

/** A booking for another venue replaces the form's, so that no phone or coordinates of the earlier venue remain. */
export function applyBooking(current: AddressFormValues, booking: Partial<AddressFormValues>): AddressFormValues {
  const isOtherVenue = (['nameZh', 'addressZh'] as const).some(
    field => current[field] !== '' && booking[field] !== undefined && booking[field] !== current[field],
  );
  const { type, label, notes } = current;
  return { ...(isOtherVenue ? { ...toAddressFormValues(undefined), type, label, notes } : current), ...booking };
}
