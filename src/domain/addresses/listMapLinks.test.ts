import { listMapLinks } from './listMapLinks';

const ADDRESS = { nameZh: '', nameEn: 'Lotus', addressZh: '', coordinates: null };
const buildAddress = (lat, lng, coordinateSystem) => ({ ...ADDRESS, coordinates: { lat, lng, coordinateSystem } });

it('passes GCJ-02 coordinates unchanged to each iOS app', () => {
  expect(listMapLinks(buildAddress(31.24, 121.49, 'gcj02'), 'ios').map(link => link.url)).toEqual([
    'https://maps.apple.com/?daddr=31.24,121.49',
    'iosamap://path?sourceApplication=travelsurvivalkit&dlat=31.24&dlon=121.49&dname=Lotus&dev=0&t=0',
    'baidumap://map/direction?destination=name:Lotus%7Clatlng:31.24,121.49&coord_type=gcj02&mode=driving&src=ios.travelsurvivalkit.app',
  ]);
});

it('probes every Android app but the system one', () => {
  expect(listMapLinks(buildAddress(31.24, 121.49, 'wgs84'), 'android')).toMatchObject([
    { appId: 'system', probeUrl: null },
    { appId: 'amap', probeUrl: 'amapuri://route/plan/' },
    { appId: 'baidu', probeUrl: 'baidumap://map/direction' },
    { appId: 'other', probeUrl: 'geo:31.24,121.49' },
  ]);
});

it('converts GPS coordinates once', () => {
  expect(listMapLinks(buildAddress(39.915, 116.404, 'wgs84'), 'android')[0].url).toBe(
    'https://maps.google.com/maps?daddr=39.916404,116.410244',
  );
});

it.each([
  ['Central, Hong Kong', 22.282, 114.158],
  ['Sheung Shui', 22.501, 114.128],
  ['Hong Kong airport', 22.308, 113.918],
  ['Senado Square, Macao', 22.1935, 113.5398],
  ['Cotai', 22.147, 113.56],
  ['Taipei', 25.034, 121.564],
  ['Kinmen', 24.433, 118.317],
])('does not shift %s', (_name, lat, lng) => {
  expect(listMapLinks(buildAddress(lat, lng, 'wgs84'), 'ios')[0].url).toContain(`=${lat},${lng}`);
});

it.each([
  ['Luohu, Shenzhen', 22.5345, 114.1125],
  ['Futian, Shenzhen', 22.522, 114.06],
  ['Shekou, Shenzhen', 22.484, 113.912],
  ['Gongbei, Zhuhai', 22.221, 113.548],
  ['Hengqin, Zhuhai', 22.102, 113.535],
  ['Xiamen', 24.446, 118.082],
  ['Pingtan', 25.5, 119.79],
])('shifts %s', (_name, lat, lng) => {
  expect(listMapLinks(buildAddress(lat, lng, 'wgs84'), 'ios')[0].url).not.toContain(`=${lat},${lng}`);
});

it.each(['ios', 'android'])('gives every %s app the encoded address when there are no coordinates', platform => {
  const addressZh = '上海市荷花路8号A&B座#2';

  const urls = listMapLinks({ ...ADDRESS, addressZh }, platform).map(link => link.url);

  expect(urls.filter(url => !url.includes(`=${encodeURIComponent(addressZh)}`))).toEqual([]);
});
