import { analyzeItem, dictionary, getWarningLevels, menuIndex } from '../../../../test/support/menuAnalysis';
import { createDishItem } from '../createDishItem';

describe('exact matches', () => {
  it.each([
    ['an alias', '宫爆鸡丁'],
    ['traditional script', '宮保雞丁'],
    ['Japanese forms', '宮保鶏丁'],
    ['letter spacing', '宫 保　鸡 丁'],
    ['zero-width characters', '宫保\u200b鸡丁'],
    ['decoration', '★宫保·鸡丁🌶️'],
    ['a marketing word', '招牌宫保鸡丁'],
    ['a portion', '宫保鸡丁（小）'],
    ['a quantity', '宫保鸡丁1份'],
    ['a code', 'A12 宫保鸡丁'],
    ['a translation', '宫保鸡丁 Kung Pao Chicken'],
    ['pinyin', '宫保鸡丁 gōng bǎo jī dīng'],
    ['a badge', '宫保鸡丁 NEW'],
    ['Chinese numbering', '一、宫保鸡丁'],
  ])('matches a dish with %s', (_case, text) => {
    expect(analyzeItem(text)).toMatchObject({ matchType: 'exact', dish: { zh: '宫保鸡丁' } });
  });

  it.each([
    ['another ingredient', '腰果宫保鸡丁'],
    ['unknown characters', '丯乁宫保鸡丁'],
    ['a generic name and a house recipe', '秘制豆腐'],
    ['a Latin name', 'Snickers奶茶'],
    ['an unnamed side dish', '宫保鸡丁+小吃'],
    ['English that adds to it', '米饭 Rice with special topping'],
    ['unrelated Latin words', '米饭 sauce maison'],
    ['an allergen code', '米饭 (N)'],
  ])('does not match a dish with %s', (_case, text) => {
    expect(analyzeItem(text)).toMatchObject({ matchType: 'partial', dish: null });
  });

  it.each(['凤爪', '大丰收', '草鱼', '龙虾', '烧肉', '刺身'])('does not match %s, which has no single recipe', text => {
    expect(analyzeItem(text)).toMatchObject({ matchType: 'partial', unknownText: '' });
  });

  it('gives every name and alias the ingredients that its dish has in the dictionary', () => {
    const summarizeItem = ({ dish, matchType, ingredients }) => JSON.stringify([dish?.id, matchType, ingredients]);

    const mismatches = dictionary.dishes.flatMap(dish => {
      const expected = summarizeItem(createDishItem(dish, menuIndex));
      return [dish.zh, ...dish.aliases].filter(name => summarizeItem(analyzeItem(name) ?? {}) !== expected);
    });

    expect(mismatches).toEqual([]);
  });

  it('gives a name the same normalizedName in any script, spacing and numbering', () => {
    expect(analyzeItem('12. 宮 保 雞 丁 ３８元').normalizedName).toBe(analyzeItem('宫保鸡丁').normalizedName);
  });
});

describe('approximate matches', () => {
  it.each([
    ['宫保鸡本', '宫保鸡丁'],
    ['水者肉片', '水煮肉片'],
    ['回锅内', '回锅肉'],
    ['招牌夫乄肺片', '夫妻肺片'],
    ['夫帆肺片', '夫妻肺片'],
  ])('corrects %s to %s', (text, zh) => {
    expect(analyzeItem(text)).toMatchObject({ sourceText: text, matchType: 'approximate', dish: { zh } });
  });

  it.each(['兰州羊肉拉面', '夫妻肉片', '宫保鹅丁', '水煮马肉'])('never corrects the real word in %s', text => {
    expect(analyzeItem(text).matchType).not.toBe('approximate');
  });

  it('does not choose between several dishes that fit', () => {
    expect(analyzeItem('红烧乄肉')).toMatchObject({ dish: null, unknownText: '乄' });
  });

  it('corrects a look-alike character in a name that is not a dish', () => {
    expect(getWarningLevels(analyzeItem('花主芹菜苗')).peanut).toBe('contains');
  });
});

describe('warnings', () => {
  it.each([
    ['a word outside the dish name', '花生碎蛋炒饭', 'peanut'],
    ['a flavour', '宫保鹅丁', 'peanut'],
    ['a homophone of 抄手', '鲜虾红油炒手', 'wheat'],
    ['a part of a set meal', '米饭+腰果', 'tree_nut'],
    ['a word in brackets', '米饭（配虾仁）', 'shellfish'],
    ['the English beside a dish', '米饭 Rice with cashews', 'tree_nut'],
    ['an emoji', '米饭🥜', 'peanut'],
    ['pinyin', 'huā shēng mǐ', 'peanut'],
    ['a sweet whose name hides it', '贡糖', 'peanut'],
    ['English with no spaces', 'PEANUTNOODLES', 'peanut'],
    ['a vegetarian version of a dish with peanuts', '素宫保鸡丁', 'peanut'],
  ])('reports "contains" for %s', (_case, text, allergenId) => {
    expect(getWarningLevels(analyzeItem(text))[allergenId]).toBe('contains');
  });

  it.each([
    ['a style word', '凉拌丯乁', 'peanut'],
    ['a word that straddles two others', '蛋花生菜', 'peanut'],
    ['a misreading that is another food', '花牛米', 'peanut'],
    ['a word hidden by a misleading one', '鱼香菜心', 'fish'],
    ['meat that a vegetarian version replaces', '素回锅肉', 'pork'],
    ['pork that another meat replaces', '鹅肉馄饨', 'pork'],
    ['an ingredient that is left out', '米饭（不含花生）', 'peanut'],
  ])('reports "may contain" for %s', (_case, text, allergenId) => {
    expect(getWarningLevels(analyzeItem(text))[allergenId]).toBe('mayContain');
  });

  it.each([
    ['鱼香鹅丝', 'fish'],
    ['葡萄多肉汁', 'pork'],
    ['蟹味菇拼杏鲍菇', 'shellfish'],
    ['Chamomile with eggplant and shrimp', 'egg'],
  ])('does not take %s to contain %s', (text, allergenId) => {
    expect(getWarningLevels(analyzeItem(text))[allergenId]).not.toBe('contains');
  });
});

describe('names that are not dishes', () => {
  it('reads word by word and marks what is unknown', () => {
    expect(analyzeItem('丯乁腰果芹菜')).toMatchObject({
      unknownText: '丯乁',
      words: [
        { zh: '丯乁', en: null },
        { zh: '腰果', ingredients: [{ id: 'cashew' }] },
        { zh: '芹菜', en: 'celery' },
      ],
    });
  });

  it('gives a common character its literal reading', () => {
    expect(analyzeItem('帆鹅肉').words).toMatchObject([{ en: 'sail' }, { en: 'goose' }]);
  });

  it('marks the word that it corrected', () => {
    expect(analyzeItem('关头').words).toMatchObject([{ zh: '羊头', isCorrected: true }]);
  });

  it('does not take literal readings for a match', () => {
    expect(analyzeItem('帆镜')).toMatchObject({ matchType: 'none', en: '' });
  });

  it('keeps the text of a name with no known word', () => {
    expect(analyzeItem('丯乁')).toMatchObject({ sourceText: '丯乁', matchType: 'none', unknownText: '丯乁' });
  });
});
