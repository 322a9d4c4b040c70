import { describeAllergenStatus } from './describeAllergenStatus';

const sesamePaste = { id: 'sesame_paste', en: 'sesame paste', contains: ['sesame'], mayContain: ['peanut'] };
const lard = { id: 'lard', en: 'lard', contains: ['pork'], mayContain: [] };
const ingredients = { usual: [sesamePaste, lard], optional: [] };

it.each([
  [['sesame', 'pork'], null, 'exact', 'Contains sesame and pork'],
  [['peanut', 'sesame'], null, 'exact', 'Contains sesame. May contain peanut.'],
  [['peanut'], null, 'exact', 'May contain peanut. Ask first.'],
  [[], 'vegan', 'exact', 'Contains animal products'],
  [['egg'], null, 'partial', 'Ingredients unknown. Ask first.'],
  [['egg'], null, 'exact', null],
])('for %j and diet %s on an %s match reads %j', (allergenIds, dietId, matchType, expectedText) => {
  expect(describeAllergenStatus({ ingredients, matchType }, { allergenIds, dietId })).toBe(expectedText);
});
