import { findCurrentHotel } from './findCurrentHotel';

const blankHotel = { type: 'hotel', nameZh: '', addressEn: '' };
const nanjingHotel = { ...blankHotel, addressZh: '江苏省南京市中山路1号' };
const shanghaiHotel = { ...blankHotel, addressZh: '上海市黄浦区南京东路20号' };
const addresses = [nanjingHotel, shanghaiHotel, { type: 'office', addressZh: '南京市北京路2号' }];

it('prefers the hotel in the current city to one on a street of that name', () => {
  expect(findCurrentHotel(addresses, { nameZh: '南京', nameEn: 'Nanjing' })).toBe(nanjingHotel);
});

it('falls back to the newest hotel', () => {
  expect(findCurrentHotel(addresses, { nameZh: '北京', nameEn: 'Beijing' })).toBe(shanghaiHotel);
});

it.each([
  { addressZh: '陕西西安碑林区南大街32号' },
  { nameZh: '莲花酒店(西安钟楼店)', addressZh: '碑林区南大街32号' },
  { addressEn: "32 South Street, Beilin, 710001 Xi'an, China", addressZh: '碑林区南大街32号' },
])('recognises the city of %j', fields => {
  const xianHotel = { ...blankHotel, ...fields };

  expect(findCurrentHotel([xianHotel, ...addresses], { nameZh: '西安', nameEn: 'Xi’an' })).toBe(xianHotel);
});

it('does not take a street in the name of a hotel for its city', () => {
  const olderHotel = { ...blankHotel, nameZh: '莲花酒店(南京东路店)', addressZh: '黄浦区荷花路88号' };

  expect(findCurrentHotel([olderHotel, shanghaiHotel], { nameZh: '南京', nameEn: 'Nanjing' })).toBe(shanghaiHotel);
});
