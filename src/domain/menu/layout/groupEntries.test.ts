import { analyzeLines, buildLine, getWarningLevels, summarizeItems } from '../../../../test/support/menuAnalysis';

function listPeanutLevels(...lines) {
  return analyzeLines(...lines).items.map(item => getWarningLevels(item).peanut);
}

describe('notes', () => {
  it.each([
    ['in brackets after the price', ['米饭 2元（含花生）']],
    ['after the price', ['米饭 2元 配花生碎']],
    ['in English after the price', ['米饭 2元 with peanuts']],
    ['as an emoji after the price', ['米饭 2元 🥜']],
    ['in a later column of a pasted table', ['米饭\t2\t含花生']],
    ['in brackets on the next line', ['米饭 2元', '（花生）']],
    ['as a list of ingredients on the next line', ['米饭 2元', '配料：花生、芝麻']],
    ['between the name and the price', ['米饭', '撒花生碎', '¥2']],
  ])('flags the dish for a note %s', (_case, lines) => {
    expect(listPeanutLevels(...lines)).toEqual(['contains']);
  });

  it.each([
    ['a note adds an unnamed sauce', ['米饭 2元', '配秘制酱料']],
    ['its description has unknown words', ['米饭', '香喷喷，有丯乁', '¥2']],
    ['its description has characters that may be misread', ['米饭', '香甜，有帆镜', '¥2']],
  ])('keeps the dish but is not exact when %s', (_case, lines) => {
    expect(analyzeLines(...lines).items).toMatchObject([{ matchType: 'partial', dish: { zh: '米饭' } }]);
  });

  it('stays exact when the note is a portion', () => {
    expect(analyzeLines('米饭 2元', '（大份）').items).toMatchObject([{ matchType: 'exact' }]);
  });

  it('keeps an extra with its own price as an item', () => {
    expect(listPeanutLevels('米饭 2元', '加花生 1元')).toEqual([undefined, 'contains']);
  });

  it.each([
    ['the next line', ['米饭 2元', '和芹菜鹅肉盖饭']],
    ['the same line', ['米饭 2元 和芹菜鹅肉盖饭']],
  ])('keeps a name on %s whose misread start is a connector', (_case, lines) => {
    expect(summarizeItems(analyzeLines(...lines))).toEqual(['米饭 2', '和芹菜鹅肉盖饭']);
  });

  it('keeps a notice about the whole menu as an item', () => {
    const page = analyzeLines(buildLine('米饭 2元', 0, 0), buildLine('（所有菜品均使用花生油）', 0, 48, 20));

    expect(summarizeItems(page)).toEqual(['米饭 2', '（所有菜品均使用花生油）']);
  });
});

describe('lines that may belong together', () => {
  it.each([
    ['a translation in the same font', ['米饭 2元', 'Rice with peanuts'], ['mayContain', 'contains']],
    ['a name that wraps between words', ['招牌秘制花生酱', '蛋炒饭', '¥18'], ['contains', 'mayContain']],
    ['a flavour on a line of its own', ['沙爹', '牛肉炒饭 28'], ['contains', 'mayContain']],
    ['a name that wraps inside a word', ['芹菜鹅肉配花', '生仁饭 12元'], ['mayContain', 'contains']],
    ['a description that wraps inside a word', ['米饭', '很香，配上芹菜和花', '生，好吃', '¥2'], ['mayContain']],
  ])('reports "may contain" for %s', (_case, lines, expected) => {
    expect(listPeanutLevels(...lines)).toEqual(expected);
  });

  it.each([
    ['unpriced dishes', ['老醋花生', '米饭', '宫保鸡丁']],
    ['priced names', ['招牌秘制花生酱 5', '米饭 2']],
    ['dishes whose ends spell 花生', ['火爆腰花', '生菜']],
  ])('shares no warning between %s', (_case, lines) => {
    expect(listPeanutLevels(...lines)[1]).toBeUndefined();
  });
});

it('does not give a title the much smaller price under it', () => {
  const page = analyzeLines(buildLine('芹菜鹅肉', 0, 0, 160), buildLine('108', 300, 300, 30));

  expect(summarizeItems(page)).toEqual(['芹菜鹅肉']);
});
