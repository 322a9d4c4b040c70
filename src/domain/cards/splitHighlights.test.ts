import fc from 'fast-check';
import { splitHighlights } from './splitHighlights';

describe('splitHighlights', () => {
  it('marks every occurrence, at its longest', () => {
    expect(splitHighlights('花生或花生油', ['花生', '花生油'])).toEqual([
      { text: '花生', isHighlighted: true },
      { text: '或', isHighlighted: false },
      { text: '花生油', isHighlighted: true },
    ]);
  });

  it('ignores an empty highlight', () => {
    expect(splitHighlights('你好', [''])).toEqual([{ text: '你好', isHighlighted: false }]);
  });

  it('keeps every character of any text, in order', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary' })), parts => {
        const segments = splitHighlights(parts.join(''), parts.slice(1, 3));

        expect(segments.map(({ text }) => text).join('')).toBe(parts.join(''));
      }),
      { seed: 1 },
    );
  });
});
