import fc from 'fast-check';
import { fitFontSize, LINE_HEIGHT_RATIO } from './fitFontSize';

const LIMITS = { min: 8, max: 400 };
const LANDSCAPE_BOX = { width: 740, height: 300 };
/** Tall enough that only the widest unbreakable text limits the size. */
const NARROW_BOX = { width: 120, height: 10_000 };

function fitText(text: string, box = LANDSCAPE_BOX) {
  return fitFontSize([{ text, scale: 1 }], box, LIMITS);
}

describe('fitFontSize', () => {
  it('fills the height with two characters', () => {
    expect(fitText('机场')).toBe(Math.floor(300 / LINE_HEIGHT_RATIO));
  });

  it('wraps 200 characters into 8 lines of 25', () => {
    expect(fitText('路'.repeat(200))).toBe(28);
  });

  it('stops at the maximum', () => {
    expect(fitFontSize([{ text: '机场', scale: 1 }], LANDSCAPE_BOX, { min: 8, max: 96 })).toBe(96);
  });

  it('returns the minimum when no size fits', () => {
    expect(fitText('机场', { width: 0, height: 0 })).toBe(LIMITS.min);
  });

  it.each([
    ['breaks between Chinese characters', '机场', 119],
    ['never breaks before closing punctuation', '好。', 59],
    ['never breaks after opening punctuation', '（好', 59],
  ])('%s', (_rule, text, expected) => {
    expect(fitText(text, NARROW_BOX)).toBe(expected);
  });

  it.each(['Kempinski', '010-65122277'])('keeps %s on one line', text => {
    expect(fitText(text, NARROW_BOX)).toBeLessThan(25);
  });

  it('breaks between Latin words', () => {
    expect(fitText('Hotel Hotel', NARROW_BOX)).toBe(fitText('Hotel', NARROW_BOX));
  });

  it('wraps a long URL instead of shrinking it to one line', () => {
    expect(fitText(`https://example.com/${'a'.repeat(80)}`)).toBeGreaterThan(24);
  });

  it('gives wide capitals more room than lower case', () => {
    expect(fitText('WWWW', NARROW_BOX)).toBeLessThan(fitText('aaaa', NARROW_BOX));
  });

  it('gives an emoji more room than a Chinese character', () => {
    expect(fitText('🚕', NARROW_BOX)).toBeLessThan(fitText('车', NARROW_BOX));
  });

  it.each(['\n', '\r\n'])('starts one new line at %j', newline => {
    expect(fitText(`机${newline}场`)).toBe(Math.floor(150 / LINE_HEIGHT_RATIO));
  });

  it('counts a blank line', () => {
    expect(fitText('机\n\n场')).toBe(Math.floor(100 / LINE_HEIGHT_RATIO));
  });

  it('stacks blocks at their own scales', () => {
    const blocks = [
      { text: '酒店', scale: 2 },
      { text: '北京', scale: 1 },
    ];

    expect(fitFontSize(blocks, LANDSCAPE_BOX, LIMITS)).toBe(Math.floor(100 / LINE_HEIGHT_RATIO));
  });

  it('gives an empty block no height', () => {
    const blocks = [
      { text: '', scale: 2 },
      { text: '机场', scale: 1 },
    ];

    expect(fitFontSize(blocks, LANDSCAPE_BOX, LIMITS)).toBe(fitText('机场'));
  });

  it('never shrinks any text in a wider box', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), fc.nat(740), (text, width) => {
        expect(fitText(text)).toBeGreaterThanOrEqual(fitText(text, { ...LANDSCAPE_BOX, width }));
      }),
      { seed: 1 },
    );
  });
});
