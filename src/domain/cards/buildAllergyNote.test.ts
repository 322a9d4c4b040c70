import { ALLERGEN_IDS } from '../allergens/allergen';
import { DEFAULT_ALLERGY_CARD_OPTIONS } from './allergyCardOptions';
import { buildAllergyNote } from './buildAllergyNote';

describe('buildAllergyNote', () => {
  it('returns null with no restrictions', () => {
    expect(buildAllergyNote({ allergenIds: [], dietId: null }, DEFAULT_ALLERGY_CARD_OPTIONS)).toBeNull();
  });

  it('puts the allergy before the diet, on one line', () => {
    const note = buildAllergyNote({ allergenIds: ['peanut'], dietId: 'no_beef' }, DEFAULT_ALLERGY_CARD_OPTIONS);

    expect(note?.zh).toBe('我对花生严重过敏。我不吃牛肉。花生油、牛油也不能放，请先洗锅。');
  });

  it('stays under 50 characters for any three allergens', () => {
    const combinations = ALLERGEN_IDS.flatMap(first =>
      ALLERGEN_IDS.flatMap(second => ALLERGEN_IDS.map(third => [first, second, third])),
    );

    const notes = combinations.map(allergenIds =>
      buildAllergyNote({ allergenIds, dietId: null }, { subject: 'child', severity: 'severe' }),
    );

    expect(notes.filter(note => note === null || note.zh.length >= 50)).toEqual([]);
  });
});
