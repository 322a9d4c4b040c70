import type { CardContent } from '../cards/cardContent';
import type { Address } from './address';

type DriverDestination = Pick<Address, 'nameZh' | 'nameEn' | 'addressZh'> & Partial<Address>;

export function buildDriverCard(destination: DriverDestination): CardContent {
  const { label, nameZh, nameEn, addressZh, addressEn, phone, coordinates } = destination;
  const location = addressZh || (coordinates && `纬度 ${coordinates.lat}，经度 ${coordinates.lng}`);
  return {
    leadZh: '师傅您好，请送我到：',
    titleZh: nameZh,
    zh: [location, phone && `电话 ${phone}`].filter(Boolean).join('\n'),
    en: [nameEn || label, addressEn].filter(Boolean).join(' · ') || 'Please take me here.',
  };
}
