import fc from 'fast-check';
import { parsePhoneNumbers } from './parsePhoneNumbers';

it.each([
  ['021-63218888', '021-63218888'],
  ['（０２１）６３２１．８８８８', '021 6321 8888'],
  ['\u202a+86 139\u00a01234\u20115678\u202c', '+86 139 1234-5678'],
  ['(86 21) 6321 8888', '+86 21 6321 8888'],
  ['(+86) 021-63218888', '+86 21-63218888'],
  ['0086 21 6321 8888', '0086 21 6321 8888'],
  ['400-8208-820', '400-8208-820'],
  ['12367', '12367'],
  ['+44 (0)20 7946 0123', '+44 20 7946 0123'],
  ['+39 06 6988 1234', '+39 06 6988 1234'],
  ['+49 30 1234-5678', '+49 30 1234-5678'],
  ['+1 (202) 555-0143', '+1 202 555-0143'],
  ['202.555.0143', '202 555 0143'],
  ['06 12 34 56 78', '06 12 34 56 78'],
  ['07700 900123', '07700 900123'],
  ['tel:63218888', '63218888'],
  ['021-63218888 24小时', '021-63218888'],
  ['021-63218888 (9:00-18:00) room 120', '021-63218888'],
  ['Room 302 13912345678', '13912345678'],
])('stores %j as %s', (text, expected) => {
  expect(parsePhoneNumbers(text)).toEqual([expected]);
});

it.each([
  ['021-63218888 63219999', ['021-63218888', '021-63219999']],
  ['07738821234/8825678转', ['07738821234', '0773-8825678']],
  ['+86 21 6321 8888 or 6321 9999', ['+86 21 6321 8888', '+86 21 6321 9999']],
  ['+852 2345 6789 / 2345 6780', ['+852 2345 6789', '+852 2345 6780']],
  ['139 1234 5678 138 1234 5678', ['139 1234 5678', '138 1234 5678']],
  ['63218888-201；4008201234', ['63218888', '4008201234']],
  ['110 120', ['110', '120']],
])('separates the numbers in %s', (text, expected) => {
  expect(parsePhoneNumbers(text)).toEqual(expected);
});

it.each(['', 'front desk', '12', '139****5678', '139 1234 56O8', '1-800-FLOWERS', '2027-03-14', '1'.repeat(16)])(
  'finds no number in %j',
  text => {
    expect(parsePhoneNumbers(text)).toEqual([]);
  },
);

it('recovers any list of whole numbers', () => {
  const phones = fc.array(fc.stringMatching(/^(?:1[3-9]\d{9}|010-[2-8]\d{7}|0773-[2-8]\d{6}|400-\d{3}-\d{4})$/));
  fc.assert(
    fc.property(phones, fc.constantFrom(' ', '，', '/', '; ', '、', '\n'), (expected, separator) => {
      expect(parsePhoneNumbers(expected.join(separator))).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it('returns only the stored form, whatever the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'00112345688９+ -.(),转x'), size: 'medium' }), text => {
      expect(parsePhoneNumbers(text).filter(phone => !/^\+?\d[\d -]*\d$/.test(phone))).toEqual([]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
