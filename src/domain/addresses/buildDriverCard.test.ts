import { buildDriverCard } from './buildDriverCard';

it('shows GPS coordinates in the system of the driver’s maps app', () => {
  const coordinates = { lat: 39.915, lng: 116.404, coordinateSystem: 'wgs84' };

  const card = buildDriverCard({ nameZh: '', nameEn: '', addressZh: '', coordinates });

  expect(card.zh).toBe('纬度 39.916404，经度 116.410244');
});
