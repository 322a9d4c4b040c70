import { z } from 'zod';
import { phoneFieldSchema } from '../phone/phoneFieldSchema';
import { toStoredPhoneAndNotes } from '../phone/toStoredPhoneAndNotes';
import { createTextSchema } from '../text/createTextSchema';
import { ADDRESS_TYPES, COORDINATE_SYSTEMS, type Address } from './address';
import { MAX_COORDINATES_LENGTH, parseCoordinates, type CoordinatesFailure } from './parseCoordinates';

const COORDINATES_MESSAGES: Record<CoordinatesFailure, string> = {
  shortLink: 'A short link holds no coordinates. Open it, then copy the coordinates or the full link.',
  linkWithoutCoordinates: 'This link holds no coordinates. Copy them from the map instead.',
  outOfRange: 'These are out of range. Latitude goes up to 90 and longitude up to 180.',
  unreadable: 'Enter latitude and longitude, such as 39.9042, 116.4074, or paste a map link.',
};

const fieldsSchema = z.object({
  label: createTextSchema(60),
  type: z.enum(ADDRESS_TYPES),
  nameZh: createTextSchema(100),
  addressZh: createTextSchema(200),
  nameEn: createTextSchema(150),
  addressEn: createTextSchema(300),
  phone: phoneFieldSchema,
  notes: createTextSchema(1000),
  coordinatesText: createTextSchema(MAX_COORDINATES_LENGTH).superRefine((text, context) => {
    const { status } = parseCoordinates(text);
    if (text !== '' && status !== 'parsed') {
      context.addIssue({ code: 'custom', message: COORDINATES_MESSAGES[status] });
    }
  }),
  /** Applies to typed numbers. A map link determines its own system. */
  coordinateSystem: z.enum(COORDINATE_SYSTEMS),
});

// A schema of its own, because zod skips an object's refinement after one of its fields aborts.
const locationSchema = z
  .object({ addressZh: z.string().trim(), coordinatesText: z.string().trim() })
  .refine(({ addressZh, coordinatesText }) => addressZh !== '' || coordinatesText !== '', {
    path: ['addressZh'],
    message: 'Add the Chinese address or coordinates.',
  });

export type AddressFormValues = z.input<typeof fieldsSchema>;

export const addressFormSchema: z.ZodType<Omit<Address, 'id'>, AddressFormValues> = fieldsSchema
  .and(locationSchema)
  .transform(({ coordinatesText, coordinateSystem, ...fields }) => {
    const result = parseCoordinates(coordinatesText, coordinateSystem);
    const coordinates = result.status === 'parsed' ? result.coordinates : null;
    return { ...fields, ...toStoredPhoneAndNotes(fields), coordinates };
  });

export function toAddressFormValues(address: Address | undefined): AddressFormValues {
  return {
    label: address?.label ?? '',
    type: address?.type ?? 'hotel',
    nameZh: address?.nameZh ?? '',
    addressZh: address?.addressZh ?? '',
    nameEn: address?.nameEn ?? '',
    addressEn: address?.addressEn ?? '',
    phone: address?.phone ?? '',
    notes: address?.notes ?? '',
    ...toCoordinatesFormValues(address?.coordinates ?? null),
  };
}

export function toCoordinatesFormValues(
  coordinates: Address['coordinates'],
): Pick<AddressFormValues, 'coordinatesText' | 'coordinateSystem'> {
  return coordinates === null
    ? { coordinatesText: '', coordinateSystem: 'gcj02' }
    : { coordinatesText: `${coordinates.lat}, ${coordinates.lng}`, coordinateSystem: coordinates.coordinateSystem };
}
