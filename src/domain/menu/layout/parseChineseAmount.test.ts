import fc from 'fast-check';
import { CHINESE_AMOUNT_PATTERN, parseChineseAmount } from './parseChineseAmount';

function formatChineseNumber(number) {
  return [...String(number).padStart(4, '0')]
    .map((digit, index) => (digit === '0' ? '零' : '零一二三四五六七八九'[digit] + '千百十'.charAt(index)))
    .join('')
    .replace(/^零+|零+$/g, '')
    .replace(/零+/, '零')
    .replace(/^一十/, '十');
}

it('reads every whole price up to 9,999 yuan after a name', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), yuan => {
      const [text] = CHINESE_AMOUNT_PATTERN.exec(`回锅肉${formatChineseNumber(yuan)}元`);

      expect(parseChineseAmount(text)).toBe(String(yuan));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
