import fc from 'fast-check';
import { menuIndex } from '../../../test/support/menuAnalysis';
import { normalizeText } from './normalizeText';

it.each([
  ['width and case', 'ＸＯ酱（３８）', 'xo酱(38)'],
  ['Taiwan forms', '滷肉乾麵', '卤肉干面'],
  ['Hong Kong forms', '鷄蛋麪', '鸡蛋面'],
  ['Japanese forms', '焼鶏', '烧鸡'],
  ['the radicals that a PDF pastes as', '⽜⾁⻩⻥', '牛肉黄鱼'],
  ['tone marks', 'Huā shēng', 'hua sheng'],
])('folds %s', (_case, text, expected) => {
  expect(normalizeText(text, menuIndex)).toBe(expected);
});

it('keeps the length of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(normalizeText(text, menuIndex)).toHaveLength(text.length);
    }),
    { seed: 20270109 },
  );
});
