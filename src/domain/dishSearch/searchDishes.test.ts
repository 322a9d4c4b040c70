import fc from 'fast-check';
import { dictionary, menuIndex } from '../../../test/support/menuAnalysis';
import { normalizeSearchText } from '../search/searchText';
import { buildDishSearchIndex } from './buildDishSearchIndex';
import { ENGLISH_SYNONYMS } from './englishSynonyms';
import { searchDishes } from './searchDishes';

const POPULAR_NAMES = ['北京烤鸭', '宫保鸡丁', '西红柿炒鸡蛋', '鱼香茄子', '咕噜肉', '绿茶'];
const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };
const searchIndex = buildDishSearchIndex(
  menuIndex,
  POPULAR_NAMES.map(name => menuIndex.dishesByName.get(name).id),
);

function searchNames(query) {
  return searchDishes(searchIndex, query).dishes.map(dish => dish.zh);
}

function searchTopResult(query) {
  const { dishes, isApproximate } = searchDishes(searchIndex, query);
  return { zh: dishes[0]?.zh, isApproximate };
}

describe('an empty query', () => {
  it('lists every dish once', () => {
    expect(searchNames(' ').sort()).toEqual(dictionary.dishes.map(dish => dish.zh).sort());
  });

  it('lists the popular dishes first', () => {
    expect(searchNames('').slice(0, POPULAR_NAMES.length)).toEqual(POPULAR_NAMES);
  });
});

describe('an exact match', () => {
  it.each([
    ['English words in any order', 'DUCK peking', '北京烤鸭'],
    ['an unfinished last word', 'peking du', '北京烤鸭'],
    ['an unfinished stop word', 'sweet and sour pork wi', '咕噜肉'],
    ['a plural for a singular and the reverse', 'scrambled egg tomatoes', '西红柿炒鸡蛋'],
    ['an American word', 'eggplant', '鱼香茄子'],
    ['an unfinished American word', 'eggpl', '鱼香茄子'],
    ['an older romanisation', 'kung po chicken', '宫保鸡丁'],
    ['a name used abroad', 'chow mein', '炒面'],
    ['two words typed as one', 'icecream', '冰淇淋'],
    ['one word typed as two', 'moon cake', '月饼'],
    ['a straight apostrophe', "general tso's", '左宗棠鸡'],
    ['a name without its possessive', 'general tso chicken', '左宗棠鸡'],
    ['part of a Chinese name', '保鸡', '宫保鸡丁'],
    ['a Chinese alias', '宫爆鸡丁', '宫保鸡丁'],
    ['traditional characters', '宮保雞丁', '宫保鸡丁'],
    ['full-width letters', 'ＸＯ酱', 'XO酱'],
    ['letter-spaced Chinese', '北 京 烤 鸭', '北京烤鸭'],
    ['Chinese words in any order', '烤鸭 北京', '北京烤鸭'],
    ['pinyin without tones or spaces', 'gongbaojiding', '宫保鸡丁'],
    ['pinyin with tone marks', 'gōng bǎo jī dīng', '宫保鸡丁'],
    ['pinyin with tone numbers', 'gong1bao3 ji1ding1', '宫保鸡丁'],
    ['pinyin with apostrophes', "gong'bao'ji", '宫保鸡丁'],
    ['v for ü', 'lvcha', '绿茶'],
    ['u for ü', 'lu cha', '绿茶'],
    ['the pinyin of a popular dish’s alias', 'fanqie chaodan', '西红柿炒鸡蛋'],
    ['English mixed with pinyin', 'yuxiang aubergine', '鱼香茄子'],
  ])('accepts %s', (_rule, query, zh) => {
    expect(searchTopResult(query)).toEqual({ zh, isApproximate: false });
  });

  it('finds a dish by its cuisine', () => {
    expect(searchNames('szechuan tofu')).toContain('麻婆豆腐');
  });

  it('does not start pinyin inside a syllable', () => {
    expect(searchNames('ingkao')).not.toContain('北京烤鸭');
  });

  it('exists for every phrase in the synonym table', () => {
    const unmatchedPhrases = Object.values(ENGLISH_SYNONYMS)
      .flat()
      .filter(phrase => {
        const { zh, isApproximate } = searchTopResult(phrase);
        return zh === undefined || isApproximate;
      });

    expect(unmatchedPhrases).toEqual([]);
  });
});

describe('the order of matches', () => {
  it('is whole name, whole word, prefix, then description, whatever the popularity', () => {
    const dishes = [
      { en: 'Noodles', description: 'With ham.' },
      { en: 'Hamburger', description: 'Hot.' },
      { en: 'Ham soup', description: 'Hot.' },
      { en: 'Ham', description: 'Cold.' },
    ].map((fields, index) => ({ ...dictionary.dishes[index], ...fields }));
    const dishesById = new Map(dishes.map(dish => [dish.id, dish]));

    const result = searchDishes(buildDishSearchIndex({ ...menuIndex, dishesById }, [...dishesById.keys()]), 'ham');

    expect(result.dishes.map(dish => dish.en)).toEqual(['Ham', 'Ham soup', 'Hamburger', 'Noodles']);
  });
});

describe('an approximate match', () => {
  it.each([
    ['a missing letter', 'kung pao chiken', '宫保鸡丁'],
    ['an extra letter', 'pekking duck', '北京烤鸭'],
    ['a wrong first letter', 'beking duck', '北京烤鸭'],
    ['transposed letters', 'peking dcuk', '北京烤鸭'],
    ['a typo that makes another word', 'lung pao chicken', '宫保鸡丁'],
    ['a typo in an unfinished word', 'auberj', '鱼香茄子'],
    ['a typo in a synonym', 'chow mien', '炒面'],
    ['a typo in pinyin', 'gongbaojidnig', '宫保鸡丁'],
    ['a wrong Chinese character', '宫保鸡本', '宫保鸡丁'],
  ])('accepts %s', (_rule, query, zh) => {
    expect(searchTopResult(query)).toEqual({ zh, isApproximate: true });
  });
});

describe('no match', () => {
  it.each([
    ['two typos in a word', 'pkeing dkcu'],
    ['"no" before a food', 'no peanuts'],
    ['"without" before a food', 'dumplings without pork'],
    ['"free" after a food', 'chicken-free'],
    ['too many words', 'pork '.repeat(13)],
    ['too many characters', 'a'.repeat(1_000_000)],
  ])('is the result of %s', (_rule, query) => {
    expect(searchDishes(searchIndex, query)).toEqual({ dishes: [], isApproximate: false });
  });
});

describe('for any input', () => {
  const dishArbitrary = fc.constantFrom(...dictionary.dishes);

  it('lists no dish twice', () => {
    const queryArbitrary = fc.oneof(fc.string({ minLength: 2 }), fc.string({ unit: 'binary', minLength: 1 }));
    fc.assert(
      fc.property(queryArbitrary, query => {
        const names = searchNames(query);
        expect(new Set(names).size).toBe(names.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps a dish listed at every keystroke of its name', () => {
    fc.assert(
      fc.property(dishArbitrary, fc.constantFrom('en', 'zh', 'pinyin'), fc.nat(), (dish, field, offset) => {
        expect(searchNames(dish[field].slice(0, 1 + (offset % dish[field].length)))).toContain(dish.zh);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds a dish with one wrong letter anywhere in its pinyin', () => {
    fc.assert(
      fc.property(dishArbitrary, fc.nat(), (dish, offset) => {
        const letters = [...normalizeSearchText(dish.pinyin)];
        fc.pre(letters.length >= 5);
        // No name has this letter, so the query cannot be an exact match for another dish.
        letters[offset % letters.length] = 'ß';
        expect(searchNames(letters.join(''))).toContain(dish.zh);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
