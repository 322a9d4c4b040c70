import { buildLiveSnapshot } from '../../../test/support/buildLiveSnapshot';
import { convertFromCny, convertToCny, findExchangeRate, formatRate } from './exchangeRate';

const buildRate = (currencyCode, cnyPerUnit) => ({ currencyCode, cnyPerUnit, source: 'provider' });

describe('findExchangeRate', () => {
  const snapshots = [
    buildLiveSnapshot({ time: '2025-05-01T08:00:00Z', usdCny: '7.1', cnyRates: { EUR: '8.1', GBP: '9.1' } }),
    buildLiveSnapshot({ time: '2025-05-02T08:00:00Z', usdCny: '7.2', cnyRates: { EUR: '8.2' } }),
  ];
  const ownRate = { currencyCode: 'EUR', cnyPerUnit: '8' };

  it.each([
    ['USD', '7.2'],
    ['EUR', '8.2'],
    ['GBP', '9.1'],
  ])('takes %s from the newest snapshot that has it', (currencyCode, cnyPerUnit) => {
    expect(findExchangeRate(currencyCode, snapshots, null)).toEqual(buildRate(currencyCode, cnyPerUnit));
  });

  it('prefers the rate that the user typed', () => {
    expect(findExchangeRate('EUR', snapshots, ownRate)).toEqual({ ...ownRate, source: 'own' });
  });

  it('never uses the rate of another currency', () => {
    expect(findExchangeRate('JPY', snapshots, ownRate)).toBeNull();
  });
});

it('converts from yuan to two decimals', () => {
  expect(convertFromCny('268', buildRate('USD', '7.2315'))).toBe('37.06');
});

it('rounds up a half that floating point would round down', () => {
  expect(convertToCny('1', buildRate('HKD', '1.005'))).toBe('1.01');
});

it.each([
  ['USD', '7.2315', '1 USD = 7.2315 CNY · 1 CNY = 0.1383 USD'],
  ['JPY', '0.04821', '1 JPY = 0.04821 CNY · 1 CNY = 20.74 JPY'],
  ['VND', '0.00028412', '1 VND = 0.0002841 CNY · 1 CNY = 3,519.64 VND'],
])('formats the %s rate in both directions', (currencyCode, cnyPerUnit, expected) => {
  expect(formatRate(buildRate(currencyCode, cnyPerUnit))).toBe(expected);
});
