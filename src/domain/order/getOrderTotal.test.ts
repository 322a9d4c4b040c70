import { formatOrderTotal, getOrderTotal } from './getOrderTotal';

const buildLine = (amount, quantity, unit = null) => ({
  quantity,
  price: { kind: 'fixed', amount, portion: null, unit },
});

it('adds decimal prices exactly', () => {
  expect(getOrderTotal([buildLine('0.1', 3), buildLine('19.9', 1)]).amount).toBe('20.2');
});

it.each([
  ['a price by weight', buildLine('68', 1, { zh: '斤', en: 'per 500 g', isWeight: true })],
  ['a market price', { quantity: 1, price: { kind: 'market' } }],
  ['no price', { quantity: 1, price: null }],
])('marks the total as incomplete for %s', (_kind, line) => {
  expect(formatOrderTotal(getOrderTotal([buildLine('38', 1), line]))).toBe('¥38+');
});
