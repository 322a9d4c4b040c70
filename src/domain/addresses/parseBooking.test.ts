import fc from 'fast-check';
import { MAX_BOOKING_LENGTH, parseBooking } from './parseBooking';

const nameZh = '上海莲花酒店(外滩店)';
const addressZh = '上海市黄浦区荷花路88号';
const nameEn = 'Lotus Hotel Shanghai';
const addressEn = 'No. 88 Hehua Road, Huangpu District, Shanghai, China';
const phone = '021-63218888';
const type = 'hotel';

it.each([
  [
    'a confirmation with labels above the values',
    `Booking confirmed\nBooking No.\n13912345678\nPIN: 4821\n${nameEn}\n${nameZh}\nAddress\n${addressEn}\n${addressZh}\nPhone\n+86-21-63218888\nCheck-in 14 March 2027\nTotal CNY 1,231.50`,
    { nameZh, nameEn, addressZh, addressEn, phone: '+86-21-63218888', type },
  ],
  [
    'an email with GPS coordinates',
    `Thanks, Sam! Your booking at ${nameEn} is confirmed.\r\nConfirmation number: 4008.123.456\r\nAddress: No. 88 Hehua Road, Huangpu\r\nDistrict, Shanghai, China\r\nPhone: +86 21 6321 8888\r\nGPS coordinates: N 031° 14.400, E 121° 29.400\r\nCustomer service: +44 20 7946 0123`,
    { nameEn, addressEn, phone: '+86 21 6321 8888', coordinatesText: '31.24, 121.49', coordinateSystem: 'wgs84', type },
  ],
  [
    'a voucher with both languages on one line',
    `Booking ID : 63219999\nGuest phone: 13912345678\nProperty : ${nameEn} (莲花酒店)\nAddress : ${addressEn} / ${addressZh}\nProperty Contact Number : ${phone}`,
    { nameEn, nameZh: '莲花酒店', addressEn, addressZh, phone, type },
  ],
  [
    'a text message',
    `【携程】订单13912345678已确认：3月14日入住上海莲花酒店（外滩店）大床房1间2晚，总价￥1231.50。酒店地址：${addressZh}，电话：${phone}，客服电话：4008201234。`,
    { nameZh, addressZh, phone, type },
  ],
  [
    'a restaurant share',
    `【阿婆家(外滩店)】快来试试这家餐厅吧！ 地址：黄浦区荷花路88号，莲花广场3楼 电话：${phone}/63219999 http://dpurl.cn/sample\n¥121/人`,
    {
      nameZh: '阿婆家(外滩店)',
      addressZh: '黄浦区荷花路88号，莲花广场3楼',
      phone: `${phone}, 021-63219999`,
      type: 'restaurant',
    },
  ],
  [
    'a map share',
    `莲花艺术中心\n${addressZh}\nhttps://uri.amap.com/marker?position=121.49,31.24`,
    { nameZh: '莲花艺术中心', addressZh, coordinatesText: '31.24, 121.49', coordinateSystem: 'gcj02' },
  ],
  [
    'a chat message',
    `你好，我们公司在${addressZh}5楼，到了打13912345678`,
    { addressZh: `${addressZh}5楼`, phone: '13912345678' },
  ],
  [
    'a hotel chain’s text message, whose sender is not the hotel',
    `【华住会】您已成功预订汉庭上海外滩店，3月14日入住。酒店地址：${addressZh}`,
    { nameZh: '汉庭上海外滩店', addressZh, type },
  ],
  ['a delivery address in two fields', '所在地区：上海市黄浦区\n详细地址：荷花路88号', { addressZh }],
  ['a rural address', '阳朔县白沙镇荷花村', { addressZh: '阳朔县白沙镇荷花村' }],
  ['one unlabelled line', `${nameZh} ${addressZh} ${phone}`, { nameZh, addressZh, phone, type }],
  ['lines that start with emoji', `🏨 ${nameZh}\n📍 ${addressZh}\n☎️ ${phone}`, { nameZh, addressZh, phone, type }],
  [
    'recognised text with spaces and wrapped lines',
    '21:04\n订 单 详 情\n上 海 莲 花 酒 店 ( 外\n滩 店 )\n地 址 : 上 海 市 黄 浦 区 荷\n花 路 88 号\n联 系 酒 店\n电 话 : 021 - 63218888',
    { nameZh, addressZh, phone, type },
  ],
  ['a Chinese sentence', `您预订的莲花酒店位于${addressZh}。`, { nameZh: '莲花酒店', addressZh, type }],
  ['an English sentence', `${nameEn} is located at ${addressEn}.`, { nameEn, addressEn, type }],
  [
    'a name that has a street in it',
    `Lotus Inn Nanjing Road\n${addressEn}\n莲花酒店(黄浦区南京路店)\n${addressZh}\n距地铁2号线300米`,
    { nameEn: 'Lotus Inn Nanjing Road', addressEn, nameZh: '莲花酒店(黄浦区南京路店)', addressZh, type },
  ],
  [
    'traditional characters',
    '蓮花賓館\n地址：香港九龍荷花道20號\n電話：+852 2345 6789',
    { nameZh: '蓮花賓館', addressZh: '香港九龍荷花道20號', phone: '+852 2345 6789', type },
  ],
])('reads %s', (_description, text, values) => {
  expect(parseBooking(text)).toStrictEqual({ status: 'found', values });
});

it.each([
  '',
  'See you tomorrow!',
  '好的，明天见',
  'Hotel Details\nEmail address: sam@example.org',
  '3月14号入住，请联系酒店',
  '31.50, 121.00',
])('finds nothing in %j', text => {
  expect(parseBooking(text)).toEqual({ status: 'nothingFound' });
});

it('states the limit for text that is too long', () => {
  expect(parseBooking('a'.repeat(MAX_BOOKING_LENGTH + 1))).toEqual({ status: 'tooLong', maxLength: 10_000 });
});

it('never reads a booking number, PIN, date or price as a phone or coordinates', () => {
  const labels = fc.constantFrom(
    'Booking number',
    'Itinerary no.',
    'Confirmation',
    'PIN code',
    '订单号',
    'Total',
    'Check-in',
    'Member number',
    '会员卡号',
  );
  const values = fc.stringMatching(
    /^(?:139\d{8}|400\d{7}|400\d\.\d{3}\.\d{3}|\d{4}|2027-03-1\d|3\d\.\d\d, 11\d\.\d\d)$/,
  );
  const lines = fc.tuple(labels, fc.constantFrom(': ', '：', ' ', '\n'), values).map(parts => parts.join(''));
  fc.assert(
    fc.property(fc.array(lines), noise => {
      expect(parseBooking([nameZh, addressZh, ...noise].join('\n'))).toEqual({
        status: 'found',
        values: { nameZh, addressZh, type },
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('never returns an empty value, whatever the text', () => {
  const tokens = fc.oneof(
    fc.constantFrom('地址:', '电话', 'Hotel name:', '酒店', '导航', '\n', '(', ')', 'https://', phone),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(tokens), parts => {
      const result = parseBooking(parts.join(''));
      expect(result.status === 'found' ? Object.values(result.values) : []).not.toContain('');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
