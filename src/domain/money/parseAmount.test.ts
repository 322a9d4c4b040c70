import fc from 'fast-check';
import { parseAmount } from './parseAmount';

it.each([
  ['38', '38'],
  ['1,234.50', '1234.5'],
  ['1.234,50', '1234.5'],
  ['1234,5', '1234.5'],
  ['1,234,567', '1234567'],
  ['1 234,50', '1234.5'],
  ['1’234.50', '1234.5'],
  ['1,23,456', '123456'],
  ['0.125', '0.125'],
  ['1234.567', '1234.567'],
  ['38.', '38'],
  ['.5', '0.5'],
  ['007', '7'],
  ['¥38', '38'],
  ['￥３８．５', '38.5'],
  ['38。5', '38.5'],
  ['٣٨٫٥', '38.5'],
  [' 38 元\n', '38'],
  ['\u200e¥38\u202c', '38'],
  ['US$ 20', '20'],
  ['20 rmb', '20'],
  ['CHF 20', '20'],
  ['12,50 €', '12.5'],
])('reads %j as %s', (text, amount) => {
  expect(parseAmount(text)).toEqual({ kind: 'amount', amount });
});

it.each(['', '  ', '¥', '.'])('reads %j as empty', text => {
  expect(parseAmount(text)).toEqual({ kind: 'empty' });
});

it.each(['1,234', '1.234'])('offers both readings of %s', text => {
  expect(parseAmount(text)).toEqual({ kind: 'ambiguous', candidates: ['1234', '1.234'] });
});

it.each(['abc', '5k', '5K€', '3万', '1e5', '1.2.3', '12,34,5', '38 22', '¥38 ¥120', '3块5', '38-48'])(
  'refuses %j',
  text => {
    expect(parseAmount(text)).toEqual({ kind: 'invalid', message: 'Enter one number, such as 7.50.' });
  },
);

it('names the minus sign of a negative amount', () => {
  expect(parseAmount('-38')).toEqual({ kind: 'invalid', message: 'Leave out the minus sign.' });
});

it.each([13, 100_000])('refuses %i digits', digitCount => {
  expect(parseAmount('9'.repeat(digitCount))).toEqual({ kind: 'invalid', message: 'Keep this to 12 digits or fewer.' });
});

it('reads a price as any locale writes it', () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR', 'ru-RU', 'zh-CN', 'ja-JP');
  const currencies = fc.constantFrom('CNY', 'USD', 'EUR', 'GBP', 'CHF');
  fc.assert(
    fc.property(fc.nat(), locales, currencies, (centCount, locale, currency) => {
      const text = (centCount / 100).toLocaleString(locale, { style: 'currency', currency });

      expect(parseAmount(text)).toEqual({ kind: 'amount', amount: String(centCount / 100) });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('never adds, drops or reorders a significant digit', () => {
  const getSignificantDigits = text => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,¥元 ’-k') }), text => {
      const parsed = parseAmount(text);
      fc.pre(parsed.kind === 'amount');

      expect(getSignificantDigits(parsed.amount)).toBe(getSignificantDigits(text));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
