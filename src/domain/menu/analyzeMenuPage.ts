import type { MenuIndex } from './buildMenuIndex';
import { createDishItem } from './createDishItem';
import { getIngredients } from './getIngredients';
import type { MenuItem } from './menuItem';
import { normalizeText } from './normalizeText';
import type { RecognizedLine } from './recognizedPage';

export interface MenuPageAnalysis {
  items: MenuItem[];
  /** Headings, phone numbers, addresses and noise. Never text that carries an allergen or diet warning. */
  otherLines: RecognizedLine[];
}

export function analyzeMenuPage(lines: readonly RecognizedLine[], menuIndex: MenuIndex): MenuPageAnalysis {
  const items: MenuItem[] = [];
  const otherLines: RecognizedLine[] = [];
  for (const line of lines) {
    const matches = [...line.text.matchAll(/(\p{L}[\p{L} ]*)[^\p{L}\d]*(\d+(?:\.\d+)?)?元?/gu)];
    if (matches.length === 0) {
      otherLines.push(line);
    }
    for (const [, name = '', amount] of matches) {
      items.push({
        ...analyzeName(name.trim(), menuIndex),
        prices: amount === undefined ? [] : [{ kind: 'fixed', amount, portion: null, unit: null }],
        frame: line.frame ?? null,
      });
    }
  }
  return { items, otherLines };
}

function analyzeName(sourceText: string, menuIndex: MenuIndex): MenuItem {
  const name = normalizeText(sourceText, menuIndex).replace(/\s/g, '');
  const dish = menuIndex.dishesByName.get(name);
  if (dish) {
    return { ...createDishItem(dish, menuIndex), sourceText };
  }
  const findEntry = (zh: string) => menuIndex.termsByName.get(zh) ?? menuIndex.dishesByName.get(zh);
  const segments = [];
  for (let start = 0; start < name.length;) {
    let zh = name.slice(start, start + (menuIndex.maxNameLengthByPrefix.get(name.slice(start, start + 2)) ?? 1));
    while (zh.length > 1 && !findEntry(zh)) {
      zh = zh.slice(0, -1);
    }
    segments.push({ zh, entry: findEntry(zh) });
    start += zh.length;
  }
  const entries = segments.flatMap(({ entry }) => entry ?? []);
  return {
    sourceText,
    normalizedName: name,
    en: entries.map(entry => entry.en).join(' '),
    matchType: entries.length > 0 ? 'partial' : 'none',
    dish: null,
    words: segments.map(({ zh, entry }) => ({
      zh,
      en: entry?.en ?? null,
      ingredients: getIngredients(entry?.ingredientIds ?? [], menuIndex),
    })),
    unknownText: segments.map(({ zh, entry }) => (entry ? '' : zh)).join(''),
    prices: [],
    frame: null,
    ingredients: {
      usual: getIngredients(new Set(entries.flatMap(entry => entry.ingredientIds)), menuIndex),
      optional: getIngredients(new Set(entries.flatMap(entry => entry.optionalIngredientIds)), menuIndex),
    },
  };
}
