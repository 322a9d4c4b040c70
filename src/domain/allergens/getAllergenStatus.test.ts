import { getAllergenStatus } from './getAllergenStatus';

const sesamePaste = { en: 'sesame paste', contains: ['sesame'], mayContain: ['peanut'] };
const beef = { en: 'beef', contains: ['beef'], mayContain: [] };
const honey = { en: 'honey', contains: ['animal_product'], mayContain: [] };
const oysterSauce = { en: 'oyster sauce', contains: ['shellfish'], mayContain: [] };

function buildItem({ usual = [], optional = [], matchType = 'exact' }) {
  return { ingredients: { usual, optional }, matchType };
}

it.each([
  ['contains', 'a usual ingredient', { usual: [sesamePaste] }, 'sesame'],
  ['mayContain', 'an optional ingredient', { optional: [sesamePaste] }, 'sesame'],
  ['mayContain', 'what a usual ingredient may contain', { usual: [sesamePaste] }, 'peanut'],
  ['notListed', 'an exact dish with no warning', { usual: [sesamePaste] }, 'egg'],
  ['unknown', 'an approximate match with no warning', { matchType: 'approximate' }, 'egg'],
  ['unknown', 'a partial match with no warning', { matchType: 'partial' }, 'egg'],
])('is %s for %s', (status, _case, item, allergenId) => {
  expect(getAllergenStatus(buildItem(item), { allergenIds: [allergenId], dietId: null })).toBe(status);
});

it.each([
  { dietId: 'no_beef', ingredient: beef, status: 'contains' },
  { dietId: 'no_beef', ingredient: oysterSauce, status: 'notListed' },
  { dietId: 'vegetarian', ingredient: oysterSauce, status: 'contains' },
  { dietId: 'vegetarian', ingredient: honey, status: 'notListed' },
  { dietId: 'vegan', ingredient: honey, status: 'contains' },
])('is $status for $ingredient.en in the $dietId diet', ({ dietId, ingredient, status }) => {
  expect(getAllergenStatus(buildItem({ usual: [ingredient] }), { allergenIds: [], dietId })).toBe(status);
});

it('takes the stronger of an allergen warning and a diet warning', () => {
  const item = buildItem({ usual: [sesamePaste, beef] });

  expect(getAllergenStatus(item, { allergenIds: ['peanut'], dietId: 'no_beef' })).toBe('contains');
});
