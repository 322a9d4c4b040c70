import type { FoodRestrictions } from '../allergens/foodRestrictions';
import type { Dish, Ingredient } from '../menu/dictionary';
import type { MenuItem } from '../menu/menuItem';
import { DEFAULT_ALLERGY_CARD_OPTIONS } from './allergyCardOptions';
import { buildDishQuestionCards } from './buildDishQuestionCards';

const SESAME_PASTE: Ingredient = {
  id: 'sesame_paste',
  en: 'sesame paste',
  contains: ['sesame'],
  mayContain: ['peanut'],
};
const DISH: Dish = {
  id: 'sesame-noodles',
  zh: '麻酱面',
  en: 'Sesame noodles',
  pinyin: 'má jiàng miàn',
  description: 'Noodles in sesame paste.',
  cuisine: 'home',
  course: 'noodle',
  spiceLevel: 0,
  ingredientIds: [SESAME_PASTE.id],
  optionalIngredientIds: [],
  aliases: [],
};
const ITEM: MenuItem = {
  sourceText: '招牌麻酱面',
  normalizedName: '招牌麻酱面',
  en: DISH.en,
  matchType: 'exact',
  dish: DISH,
  words: [],
  unknownText: '',
  prices: [],
  frame: null,
  ingredients: { usual: [SESAME_PASTE], optional: [] },
};

function buildCards(restrictions: Partial<FoodRestrictions>, item: Partial<MenuItem> = {}) {
  return buildDishQuestionCards(
    { ...ITEM, ...item },
    { allergenIds: [], dietId: null, ...restrictions },
    DEFAULT_ALLERGY_CARD_OPTIONS,
  );
}

describe('buildDishQuestionCards', () => {
  it('states the allergy and asks about it, under the menu’s name for the dish', () => {
    expect(buildCards({ allergenIds: ['peanut'] })).toEqual([
      {
        leadZh: '招牌麻酱面',
        zh: '我对花生严重过敏。\n这道菜里有花生、花生油或花生酱吗？',
        en: 'I have a severe allergy to peanuts. Does this dish contain peanuts, peanut oil or peanut butter?',
        highlights: ['花生', '花生油', '花生酱'],
        answerSetId: 'allergen',
      },
    ]);
  });

  it('asks about each allergen and the diet, even where the dish lists none of them', () => {
    const cards = buildCards({ allergenIds: ['pork', 'fish'], dietId: 'no_beef' });

    expect(cards.map(({ zh }) => zh.split('\n')[0])).toEqual(['我对鱼严重过敏。', '我不吃猪肉。', '我不吃牛肉。']);
  });

  it('asks about the dish’s allergens, claiming no allergy, when the user has none', () => {
    expect(buildCards({}).map(({ zh }) => zh)).toEqual([
      '这道菜里有芝麻、香油或芝麻酱吗？',
      '这道菜里有花生、花生油或花生酱吗？',
    ]);
  });

  it('asks one open question when neither has an allergen', () => {
    expect(buildCards({}, { ingredients: { usual: [], optional: [] } })).toEqual([
      { leadZh: '招牌麻酱面', zh: expect.stringContaining('有哪些配料'), en: expect.stringContaining('What is in') },
    ]);
  });

  it('names an approximate match without its misread character', () => {
    expect(buildCards({}, { sourceText: '麻将面', matchType: 'approximate' })[0]?.leadZh).toBe('麻酱面');
  });

  it('calls a drink a drink', () => {
    expect(buildCards({}, { dish: { ...DISH, course: 'tea_coffee' } })[0]?.zh).toMatch(/^这款饮品里有/);
  });
});
