import fc from 'fast-check';
import { analyzeItem, analyzeLines, dictionary, getWarningLevels, menuIndex } from '../../../test/support/menuAnalysis';

const PARAMETERS = { seed: 20270109, numRuns: 1000 };

const dishName = fc.constantFrom(...dictionary.dishes.map(({ zh }) => zh));
const termName = fc.constantFrom(...dictionary.terms.map(({ zh }) => zh));
const menuText = fc
  .array(
    fc.oneof(
      dishName,
      termName,
      fc.constantFrom(...'0128 .,/+()¥元斤小大一'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
    { maxLength: 6 },
  )
  .map(parts => parts.join(''));
const frame = fc.record({ left: fc.nat(300), top: fc.nat(300), width: fc.nat(200), height: fc.nat(60) });
const page = fc.array(fc.record({ text: menuText, frame }, { requiredKeys: ['text'] }), { maxLength: 12 });

function listFlaggedAllergens(...lines) {
  return analyzeLines(...lines).items.flatMap(item => Object.keys(getWarningLevels(item)));
}

it('never throws', () => {
  fc.assert(
    fc.property(page, lines => {
      expect(() => analyzeLines(...lines)).not.toThrow();
    }),
    PARAMETERS,
  );
});

it('never removes a warning when a second dish is added to a line', () => {
  const separator = fc.constantFrom('', ' ', '38 ', '……28元 ', '+', '、', '/');

  fc.assert(
    fc.property(dishName, separator, dishName, (first, between, second) => {
      // 金针菇 and 肥牛 with nothing between them are a third dish.
      fc.pre(!menuIndex.dishesByName.has(first + between + second));
      const expected = [...listFlaggedAllergens(first), ...listFlaggedAllergens(second)];

      expect(listFlaggedAllergens(first + between + second)).toEqual(expect.arrayContaining(expected));
    }),
    PARAMETERS,
  );
});

it('flags peanut whatever surrounds 花生 on its line and its page', () => {
  fc.assert(
    fc.property(page, menuText, menuText, frame, (lines, before, after, lineFrame) => {
      expect(listFlaggedAllergens(...lines, { text: `${before}花生${after}`, frame: lineFrame })).toContain('peanut');
    }),
    PARAMETERS,
  );
});

it('gives a letter-spaced name the same warnings', () => {
  fc.assert(
    fc.property(dishName, name => {
      const spacedName = name.replace(/\p{Script=Han}(?=\p{Script=Han})/gu, '$& ');

      expect(getWarningLevels(analyzeItem(spacedName))).toEqual(getWarningLevels(analyzeItem(name)));
    }),
    PARAMETERS,
  );
});

it('reads back any dish with any price', () => {
  fc.assert(
    fc.property(
      dishName,
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom(' #', '#元', ' ¥#', '…#/份'),
      (name, amount, format) => {
        expect(analyzeLines(name + format.replace('#', amount)).items).toMatchObject([
          { sourceText: name, prices: [{ amount: String(amount) }] },
        ]);
      },
    ),
    PARAMETERS,
  );
});
