import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDictionary } from './buildDictionary';

let contentDirectory;

beforeEach(() => {
  contentDirectory = mkdtempSync(path.join(tmpdir(), 'dictionary-'));
  writeTable('ingredients.tsv', 'id|en|contains|may_contain', 'shrimp|shrimp|shellfish|', 'rice|rice||');
  writeTable('terms/terms.tsv', 'zh|en|kind|ingredients', '虾|shrimp|protein|shrimp', '凉虾|rice jelly|form|rice');
  writeTable('pinyin.tsv', 'zh|pinyin', '炸|zhá');
  writeTable('character-variants.tsv', 'variant|simplified');
  writeTable('look-alikes.tsv', 'misread|intended');
  writeTable('price-words.tsv', 'zh|en|role|grams');
});

afterEach(() => rmSync(contentDirectory, { recursive: true }));

function writeTable(fileName, ...rows) {
  const filePath = path.join(contentDirectory, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, rows.join('\n').replaceAll('|', '\t'));
}

/** Each row is `zh|ingredients|aliases`. */
function buildWithDishes(...rows) {
  const header = 'zh|ingredients|aliases|id|en|description|cuisine|course|spice';
  writeTable('dishes/dishes.tsv', header, ...rows.map((row, index) => `${row}|dish-${index}|Dish|A dish.|home|rice|0`));
  return buildDictionary(contentDirectory);
}

it('generates pinyin with the food reading', () => {
  expect(buildWithDishes('XO酱炸虾|shrimp|').dishes[0].pinyin).toBe('XO jiàng zhá xiā');
});

it('generates the traditional forms of the characters in use', () => {
  expect(buildWithDishes('米饭|rice|').characterVariants).toContainEqual({ variant: '飯', simplified: '饭' });
});

it('accepts a misleading name that a term explains', () => {
  expect(buildWithDishes('红糖凉虾|rice|').dishes).toHaveLength(1);
});

it.each([
  ['an alias that repeats a name in traditional script', '白饭|rice|米飯', 'duplicate name or alias "米饭"'],
  ['an unknown ingredient', '炒饭|ryce|', 'unknown ingredient ID "ryce"'],
  ['a name that implies a missing allergen', '虾饭|rice|', '"虾|饭" implies shellfish'],
  ['an alias that implies a missing allergen', '炒饭|rice|虾饭', '"虾|饭" implies shellfish'],
  ['a name with punctuation', '炒饭（大）|rice|', '"炒饭(大)" has spaces or punctuation'],
])('rejects %s, naming the file and row', (_case, row, reason) => {
  expect(() => buildWithDishes('米饭|rice|', row)).toThrow(`dishes.tsv:3: ${reason}`);
});
