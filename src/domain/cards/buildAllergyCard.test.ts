import type { FoodRestrictions } from '../allergens/foodRestrictions';
import { DEFAULT_ALLERGY_CARD_OPTIONS, type AllergyCardOptions } from './allergyCardOptions';
import { buildAllergyCard } from './buildAllergyCard';

function buildCard(restrictions: Partial<FoodRestrictions>, options: Partial<AllergyCardOptions> = {}) {
  return buildAllergyCard(
    { allergenIds: [], dietId: null, ...restrictions },
    { ...DEFAULT_ALLERGY_CARD_OPTIONS, ...options },
  );
}

describe('buildAllergyCard', () => {
  it('returns null with no restrictions', () => {
    expect(buildCard({})).toBeNull();
  });

  it('states the allergy, what to leave out and the clean wok', () => {
    expect(buildCard({ allergenIds: ['peanut'] })?.zh.split('\n')).toEqual([
      '我对花生严重过敏。吃一点就可能有生命危险。',
      '请不要放花生、花生油、花生酱。',
      '请用干净的锅、厨具和新油，可以吗？',
    ]);
  });

  it('states a mild allergy as a plain allergy', () => {
    expect(buildCard({ allergenIds: ['peanut'] }, { severity: 'mild' })?.zh).toMatch(/^我对花生过敏。\n/);
  });

  it('speaks of the child in both languages', () => {
    expect(buildCard({ allergenIds: ['egg'] }, { subject: 'child' })).toMatchObject({
      zh: expect.stringMatching(/^我的孩子对蛋类严重过敏/),
      en: expect.stringMatching(/^My child has a severe allergy to eggs/),
    });
  });

  it.each([
    ['shellfish', '蚝油'],
    ['shellfish', '鱿鱼'],
    ['wheat', '酱油'],
    ['wheat', '青稞'],
    ['soy', '酱油'],
    ['sesame', '香油'],
    ['pork', '猪油'],
    ['alcohol', '料酒'],
  ] as const)('names the hidden source of %s: %s', (allergenId, expected) => {
    expect(buildCard({ allergenIds: [allergenId] })?.zh).toContain(expected);
  });

  it.each([
    [{ allergenIds: ['pork'] }, '我不吃猪肉。'],
    [{ allergenIds: ['alcohol'] }, '我不吃含酒食物。'],
    [{ dietId: 'no_beef' }, '我不吃牛肉。'],
    [{ dietId: 'vegetarian' }, '我吃素，不吃肉类、鱼、海鲜。'],
    [{ dietId: 'vegan' }, '我吃纯素，不吃肉类、鱼、海鲜、蛋类、乳制品。'],
  ] as const)('words %j as "I don’t eat"', (restrictions, expected) => {
    expect(buildCard(restrictions)?.zh.split('\n')[0]).toBe(expected);
  });

  it('claims no allergy or danger for a diet', () => {
    expect(buildCard({ allergenIds: ['pork', 'alcohol'], dietId: 'vegan' })?.zh).not.toMatch(/过敏|危险/);
  });

  it('highlights the allergy and not the diet', () => {
    expect(buildCard({ allergenIds: ['pork', 'sesame'], dietId: 'no_beef' })?.highlights).toEqual([
      '芝麻',
      '香油',
      '芝麻酱',
    ]);
  });
});
