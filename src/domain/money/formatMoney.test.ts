import { formatMoney } from './formatMoney';

it.each([
  ['0', '¥', '¥0.00'],
  ['37.055', '$', '$37.06'],
  ['999.999', '€', '€1,000.00'],
  ['1234567.5', 'CHF ', 'CHF 1,234,567.50'],
])('formats %s with %j as %s', (amount, symbol, expected) => {
  expect(formatMoney(amount, symbol)).toBe(expected);
});
