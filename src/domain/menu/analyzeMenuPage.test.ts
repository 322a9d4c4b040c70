import { analyzeLines, buildLine, getWarningLevels, summarizeItems } from '../../../test/support/menuAnalysis';

describe('prices in their own boxes', () => {
  it('gives each price to the name on its left', () => {
    const lines = [
      buildLine('回锅肉', 0, 0),
      buildLine('米饭', 600, 0),
      buildLine('2元', 1000, 0),
      buildLine('38', 400, 0),
    ];

    expect(summarizeItems(analyzeLines(...lines))).toEqual(['回锅肉 38', '米饭 2']);
  });

  it('gives adjacent columns of prices to one name', () => {
    const lines = [buildLine('牛肉面', 0, 0), buildLine('12', 400, 0), buildLine('15', 520, 0)];

    expect(summarizeItems(analyzeLines(...lines))).toEqual(['牛肉面 12 15']);
  });

  it('does not give a name the price of an unrecognised name in the next column', () => {
    const lines = [buildLine('牛肉面', 0, 0), buildLine('12', 400, 0), buildLine('68', 1000, 0)];

    expect(summarizeItems(analyzeLines(...lines))).toEqual(['牛肉面 12']);
  });

  it('follows the rows of a tilted photo', () => {
    const names = [buildLine('回锅肉', 20, 0), buildLine('牛肉面', 16, 60), buildLine('蛋炒饭', 12, 120)];
    const prices = [buildLine('38', 720, 47), buildLine('18', 716, 107), buildLine('12', 712, 167)];

    expect(summarizeItems(analyzeLines(...names, ...prices))).toEqual(['回锅肉 38', '牛肉面 18', '蛋炒饭 12']);
  });

  it.each(['羊22', 'x22/份', '22雹', '3$22'])('reads the misrecognised currency of %s', text => {
    expect(summarizeItems(analyzeLines(buildLine('回锅肉', 0, 0), buildLine(text, 400, 0)))).toEqual(['回锅肉 22']);
  });
});

describe('one box a character', () => {
  it('joins a row', () => {
    const lines = [...'宫保鸡丁'].map((character, index) => buildLine(character, index * 90, 0));

    expect(summarizeItems(analyzeLines(...lines, buildLine('38', 500, 0)))).toEqual(['宫保鸡丁 38']);
  });

  it('reads a grid in the direction that spells words', () => {
    const lines = ['宫保鸡丁', '麻婆豆腐'].flatMap((name, column) =>
      [...name].map((character, row) => buildLine(character, column * 60, row * 60)),
    );

    expect(summarizeItems(analyzeLines(...lines))).toEqual(['宫保鸡丁', '麻婆豆腐']);
  });

  it('joins a stray character to the rest of its word', () => {
    expect(summarizeItems(analyzeLines(buildLine('老醋花', 0, 0), buildLine('生', 140, 0)))).toEqual(['老醋花生']);
  });
});

describe('text under a name', () => {
  const orderingScreen = [
    buildLine('热销', 0, 0, 26),
    buildLine('主食', 0, 132, 26),
    buildLine('蛋炒饭', 400, 0, 32),
    buildLine('鸡蛋腰果', 400, 44, 22),
    buildLine('月售200+ 好评率98%', 400, 76, 22),
    buildLine('¥18起', 400, 130, 32),
    buildLine('选规格', 800, 134, 24),
    buildLine('米饭', 400, 220, 32),
    buildLine('¥2', 400, 350, 32),
  ];

  it('reads each card of an ordering app as one item', () => {
    expect(summarizeItems(analyzeLines(...orderingScreen))).toEqual(['蛋炒饭 18', '米饭 2']);
  });

  it('adds the warnings of a description to its own item only', () => {
    const { items } = analyzeLines(...orderingScreen);

    expect(items.map(item => getWarningLevels(item).tree_nut)).toEqual(['contains', undefined]);
  });

  it('adds the warnings of a translation in smaller type', () => {
    const { items } = analyzeLines(buildLine('蛋炒饭 18', 0, 0), buildLine('Fried rice with cashews', 0, 48, 20));

    expect(items.map(item => getWarningLevels(item).tree_nut)).toEqual(['contains']);
  });

  it('gives vertical names the prices under them', () => {
    const names = ['宫保鸡丁', '麻婆豆腐'].map((text, column) => ({
      text,
      frame: { left: column * 70, top: 0, width: 40, height: 160 },
    }));

    const page = analyzeLines(...names, buildLine('38', 0, 180, 20), buildLine('22', 70, 180, 20));

    expect(summarizeItems(page)).toEqual(['宫保鸡丁 38', '麻婆豆腐 22']);
  });

  it('gives a pasted name the price on a later line', () => {
    const page = analyzeLines('蛋炒饭', '主料：鸡蛋、米饭', '月售200', '¥18', '', '米饭', '¥2');

    expect(summarizeItems(page)).toEqual(['蛋炒饭 18', '米饭 2']);
  });
});

describe('frames', () => {
  it('divides a line between its items', () => {
    const { items } = analyzeLines(buildLine('回锅肉38蛋炒饭12', 0, 0));

    expect(items.map(({ frame }) => frame)).toMatchObject([
      { left: 0, width: 200 },
      { left: 200, width: 200 },
    ]);
  });

  it('gives pasted text no frame', () => {
    expect(analyzeLines('回锅肉').items[0].frame).toBeNull();
  });
});

describe('other lines', () => {
  it.each(['小食大满桶', '前菜五点'])('keeps %s, which starts like a heading, as an item', text => {
    expect(analyzeLines(text).items).toHaveLength(1);
  });

  it.each([
    '凉菜',
    '招牌推荐',
    '招牌川菜',
    '铁板类',
    '酒水饮料',
    '元/串',
    '订餐电话：010-65122277',
    '地址：四川省成都市春熙路12号',
    '营业时间 10:00-22:00',
    'WELCOME',
    '人人',
  ])('folds away %s', text => {
    expect(analyzeLines(text)).toEqual({ items: [], otherLines: [{ text }] });
  });

  it.each(['海鲜类', '虾', 'Peanut noodles', 'Roast lamb', '温馨提示：本店菜品使用花生油'])(
    'keeps %s, which has a warning',
    text => {
      expect(analyzeLines(text)).toMatchObject({ items: [{ sourceText: text }], otherLines: [] });
    },
  );
});
