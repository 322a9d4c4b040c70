import fc from 'fast-check';
import { parseCoordinates } from './parseCoordinates';

it.each([
  '31.24, 121.49',
  '（１２１．４９，３１．２４）',
  '31,24 121,49',
  '31,24,121,49',
  '31.24° N, 121.49° E',
  'E121.49 N31.24',
  `31°14'24"N 121°29'24"E`,
  '31º14′24″, 121º29′24″',
  '31 14 24 N 121 29 24 E',
  'N 031° 14.400, E 121° 29.400',
  '北纬31度14分24秒 东经121度29分24秒',
  'Longitude: 121.49\nLatitude: 31.24',
  'https://maps.apple.com/place?coordinate=31.24%2C121.49&name=Lotus',
  'maps.apple.com/?q=Lotus&ll=31.24,121.49',
  'https://www.google.com/maps/place/Lotus/@31.1,121.1,17z/data=!3d31.24!4d121.49',
  'https://www.google.com/maps/@31.24,121.49,17z',
  'google.com/maps/@31.24,121.49,17z',
  'https://www.google.com/maps/dir/31.1,121.1/31.24,121.49/@31.17,121.3,12z',
  'https://www.google.com/maps/dir/Airport/Lotus/@31.17,121.3,12z/data=!1d121.1!2d31.1!2m2!1d121.49!2d31.24',
  '莲花酒店 https://wb.amap.com/?p=B0SAMPLE,31.24,121.49,莲花酒店,荷花路8号',
  'https://uri.amap.com/marker?position=121.49,31.24',
  'https://api.map.baidu.com/marker?location=31.24,121.49&coord_type=gcj02',
])('reads %j', text => {
  expect(parseCoordinates(text)).toEqual({
    status: 'parsed',
    coordinates: { lat: 31.24, lng: 121.49, coordinateSystem: 'gcj02' },
  });
});

it('keeps southern and western signs', () => {
  expect(parseCoordinates('33.45 S, -70.66')).toMatchObject({ coordinates: { lat: -33.45, lng: -70.66 } });
});

it('converts a Baidu link from BD-09', () => {
  expect(parseCoordinates('https://api.map.baidu.com/marker?location=39.915,116.404')).toMatchObject({
    coordinates: { lat: expect.closeTo(39.90866, 4), lng: expect.closeTo(116.39763, 4), coordinateSystem: 'gcj02' },
  });
});

it.each(['geo:31.24,121.49', 'https://www.openstreetmap.org/#map=17/31.24/121.49'])(
  'reads %s as GPS coordinates',
  link => {
    expect(parseCoordinates(link, 'gcj02')).toMatchObject({ coordinates: { lat: 31.24, coordinateSystem: 'wgs84' } });
  },
);

it.each([
  ['https://maps.app.goo.gl/sample', 'shortLink'],
  ['j.map.baidu.com/sample', 'shortLink'],
  ['https://maps.apple/p/sample', 'shortLink'],
  ['https://www.amap.com/place/B0SAMPLE', 'linkWithoutCoordinates'],
  ['https://www.google.com/maps/dir/31.1,121.1/Lotus/@31.17,121.3,12z', 'linkWithoutCoordinates'],
  ['95.1, 121.4', 'outOfRange'],
  ['31.2, 181.4', 'outOfRange'],
  ['31.2412', 'unreadable'],
  ['31,24', 'unreadable'],
  [`31°14'24"`, 'unreadable'],
  ['31° 14.4', 'unreadable'],
  ['31.2N 41.4N', 'unreadable'],
  ['near the river', 'unreadable'],
])('refuses %s as %s', (text, status) => {
  expect(parseCoordinates(text)).toEqual({ status });
});

it('reads any point in China in either order', () => {
  const createDegrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map(value => value / 1e4);
  fc.assert(
    fc.property(
      createDegrees(18, 53),
      createDegrees(74, 135),
      fc.boolean(),
      fc.constantFrom(',', '，', ' ', '; ', '\t'),
      (lat, lng, isSwapped, separator) => {
        const text = (isSwapped ? [lng, lat] : [lat, lng]).map(value => value.toFixed(4)).join(separator);
        expect(parseCoordinates(text)).toMatchObject({ coordinates: { lat, lng } });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
