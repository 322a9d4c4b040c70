import { readFileSync } from 'node:fs';
import { listAllergens } from '../../src/domain/allergens/listAllergens';
import { analyzeMenuPage } from '../../src/domain/menu/analyzeMenuPage';
import { buildMenuIndex } from '../../src/domain/menu/buildMenuIndex';

export const dictionary = JSON.parse(readFileSync('generated/content/pack.json', 'utf8')).tables;
export const menuIndex = buildMenuIndex(dictionary);

/** A string stands for a line with no frame. */
export function analyzeLines(...lines) {
  return analyzeMenuPage(
    lines.map(line => (typeof line === 'string' ? { text: line } : line)),
    menuIndex,
  );
}

export function analyzeItem(text) {
  return analyzeLines(text).items[0];
}

/** A horizontal line of square characters. */
export function buildLine(text, left, top, fontSize = 40) {
  return { text, frame: { left, top, width: text.length * fontSize, height: fontSize } };
}

/** Such as `{ peanut: 'contains', sesame: 'mayContain' }`. */
export function getWarningLevels(item) {
  return Object.fromEntries(listAllergens(item.ingredients).map(({ allergenId, level }) => [allergenId, level]));
}

/** Each item as its text and amounts, such as "牛肉面 12 15". */
export function summarizeItems({ items }) {
  return items.map(({ sourceText, prices }) => [sourceText, ...prices.map(({ amount }) => amount)].join(' '));
}
