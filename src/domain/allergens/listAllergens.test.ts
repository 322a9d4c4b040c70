import { listAllergens } from './listAllergens';

const sesamePaste = { en: 'sesame paste', contains: ['sesame'], mayContain: ['peanut'] };
const sesameOil = { en: 'sesame oil', contains: ['sesame'], mayContain: [] };
const peanuts = { en: 'peanuts', contains: ['peanut'], mayContain: [] };

it('lists each allergen once, strongest first, with the ingredients that cause its level', () => {
  expect(listAllergens({ usual: [sesamePaste], optional: [sesameOil, peanuts] })).toEqual([
    { allergenId: 'sesame', level: 'contains', ingredientNames: ['sesame paste'] },
    { allergenId: 'peanut', level: 'mayContain', ingredientNames: ['sesame paste', 'peanuts'] },
  ]);
});
