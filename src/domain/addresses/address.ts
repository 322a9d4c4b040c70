export const ADDRESS_TYPES = ['hotel', 'office', 'restaurant', 'other'] as const;
export type AddressType = (typeof ADDRESS_TYPES)[number];

export const ADDRESS_TYPE_NAMES: Record<AddressType, string> = {
  hotel: 'Hotel',
  office: 'Office',
  restaurant: 'Restaurant',
  other: 'Other',
};

/** Map apps show GCJ-02 in mainland China. GPS gives WGS-84, which differs there by about 500 m. */
export const COORDINATE_SYSTEMS = ['gcj02', 'wgs84'] as const;
export type CoordinateSystem = (typeof COORDINATE_SYSTEMS)[number];

export interface LatLng {
  lat: number;
  lng: number;
}

export interface Coordinates extends LatLng {
  coordinateSystem: CoordinateSystem;
}

/** Has `addressZh`, `coordinates` or both. Any other text can be empty. */
export interface Address {
  id: string;
  label: string;
  type: AddressType;
  nameZh: string;
  addressZh: string;
  nameEn: string;
  addressEn: string;
  phone: string;
  notes: string;
  coordinates: Coordinates | null;
}

export function getAddressTitle({ label, nameEn, nameZh, addressEn, addressZh, type }: Omit<Address, 'id'>): string {
  const typeName = type === 'other' ? 'Saved place' : ADDRESS_TYPE_NAMES[type];
  return label || nameEn || nameZh || addressEn || addressZh || typeName;
}
