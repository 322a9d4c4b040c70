import { buildLine, getWarningLevels, menuIndex, summarizeItems } from '../../../test/support/menuAnalysis';
import { analyzeMenuScan, listPhotoPages } from './analyzeMenuScan';

function buildPage(lines, photoFileName = null) {
  return {
    width: 1000,
    height: 1000,
    photoFileName,
    lines: lines.map(line => (typeof line === 'string' ? { text: line } : line)),
  };
}

function analyzePages(...pageLines) {
  return analyzeMenuScan(
    pageLines.map(lines => buildPage(lines)),
    menuIndex,
  );
}

it('lists a dish that overlapping pages repeat once, in reading order', () => {
  const scan = analyzePages(['回锅肉 38', '宫保鸡丁 42'], ['宮 保 雞 丁 42', '米饭 2']);

  expect(summarizeItems(scan)).toEqual(['回锅肉 38', '宫保鸡丁 42', '米饭 2']);
});

it('keeps a dish apart from its version with another ingredient', () => {
  expect(summarizeItems(analyzePages(['蛋炒饭'], ['腰果蛋炒饭']))).toEqual(['蛋炒饭', '腰果蛋炒饭']);
});

it('takes the price from a repeat when the first page cuts it off', () => {
  expect(summarizeItems(analyzePages(['蛋炒饭'], ['蛋炒饭 18']))).toEqual(['蛋炒饭 18']);
});

it.each([
  ['first', [['米饭 2元（含花生）'], ['米饭 2元']]],
  ['second', [['米饭 2元'], ['米饭 2元（含花生）']]],
])('keeps a warning that only the %s page has', (_position, pageLines) => {
  expect(analyzePages(...pageLines).items.map(getWarningLevels)).toEqual([{ peanut: 'contains' }]);
});

it('does not list an ingredient as both usual and optional', () => {
  const [item] = analyzePages(['宫保鸡丁 38元'], ['宫保鸡丁 38元（含腰果）']).items;

  expect(item.ingredients.optional.map(({ id }) => id)).not.toContain('cashew');
});

it('is not exact when a repeat has an unknown description', () => {
  expect(analyzePages(['米饭 2元'], ['米饭 2元（丯乁）']).items).toMatchObject([{ matchType: 'partial' }]);
});

it('gives the item on each page the merged warnings and its own frame', () => {
  const { pages } = analyzePages([buildLine('米饭', 0, 900)], [buildLine('米饭 2元（含花生）', 0, 10)]);

  expect(pages.map(({ items: [item] }) => [item.frame.top, getWarningLevels(item).peanut])).toEqual([
    [900, 'contains'],
    [10, 'contains'],
  ]);
});

it('lists an item with no known word last', () => {
  expect(summarizeItems(analyzePages(['丯乁 12'], ['回锅肉 38']))).toEqual(['回锅肉 38', '丯乁 12']);
});

it('lists an item whose known words name no food last', () => {
  expect(summarizeItems(analyzePages(['页地 12'], ['回锅肉 38']))).toEqual(['回锅肉 38', '页地 12']);
});

it('keeps an item with no known word in order when it has a warning', () => {
  expect(summarizeItems(analyzePages(['丯乁 12元（含花生）'], ['回锅肉 38']))).toEqual(['丯乁 12', '回锅肉 38']);
});

it('lists a repeated heading once', () => {
  expect(analyzePages(['凉菜', '米饭'], ['凉菜', '热菜']).otherTexts).toEqual(['凉菜', '热菜']);
});

it('leaves pasted text out of the photo pages', () => {
  const { pages } = analyzeMenuScan([buildPage(['米饭']), buildPage(['回锅肉'], 'menu.jpg')], menuIndex);

  expect(listPhotoPages(pages)).toMatchObject([{ photoFileName: 'menu.jpg' }]);
});
