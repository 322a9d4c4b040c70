import { findCurrentHotel } from './findCurrentHotel';

const nanjingHotel = { type: 'hotel', addressZh: '江苏省南京市中山路1号' };
const shanghaiHotel = { type: 'hotel', addressZh: '上海市黄浦区南京东路20号' };
const addresses = [nanjingHotel, shanghaiHotel, { type: 'office', addressZh: '南京市北京路2号' }];

it('prefers the hotel in the current city to one on a street of that name', () => {
  expect(findCurrentHotel(addresses, { nameZh: '南京' })).toBe(nanjingHotel);
});

it('falls back to the newest hotel', () => {
  expect(findCurrentHotel(addresses, { nameZh: '北京' })).toBe(shanghaiHotel);
});
