import type { CardContent } from '../cards/cardContent';
import type { Address, Coordinates } from './address';
import { convertCoordinates } from './coordinates/convertCoordinates';

type DriverDestination = Pick<Address, 'nameZh' | 'nameEn' | 'addressZh'> & Partial<Address>;

export function buildDriverCard(destination: DriverDestination): CardContent {
  const { label, nameZh, nameEn, addressZh, addressEn, phone, coordinates } = destination;
  const location = addressZh || (coordinates && formatCoordinates(coordinates));
  return {
    leadZh: '师傅您好，请送我到：',
    titleZh: nameZh,
    zh: [location, phone && `电话 ${phone}`].filter(Boolean).join('\n'),
    en: [nameEn || label, addressEn].filter(Boolean).join(' · ') || 'Please take me here.',
  };
}

/** A driver types these into a Chinese maps app, which expects GCJ-02. */
function formatCoordinates(coordinates: Coordinates): string {
  const { lat, lng } = convertCoordinates(coordinates, 'gcj02');
  return `纬度 ${lat}，经度 ${lng}`;
}
