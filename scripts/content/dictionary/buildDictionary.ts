import { buildMenuIndex } from '../../../src/domain/menu/buildMenuIndex';
import type { Dictionary } from '../../../src/domain/menu/dictionary';
import { normalizeText } from '../../../src/domain/menu/normalizeText';
import { checkDictionary } from './checkDictionary';
import { createPinyinGenerator } from './createPinyinGenerator';
import { generateCharacterVariants } from './generateCharacterVariants';
import { listProperNouns } from './listProperNouns';
import { readDictionaryTables } from './readDictionaryTables';

export function buildDictionary(contentDirectory: string): Dictionary {
  const tables = readDictionaryTables(contentDirectory);
  const generatePinyin = createPinyinGenerator(tables.pinyinOverrides);
  const characterVariants = generateCharacterVariants(tables);
  const simplifiedByVariant = new Map(characterVariants.map(row => [row.variant, row.simplified]));
  const dictionary: Dictionary = {
    ingredients: tables.ingredients,
    dishes: tables.dishes.map(dish => ({ ...dish, pinyin: generatePinyin(dish.zh) })),
    terms: tables.terms,
    characterVariants,
    normalizedNames: [...new Set([...tables.dishes, ...tables.terms].flatMap(({ zh, aliases }) => [zh, ...aliases]))]
      .map(zh => ({ zh, normalizedName: normalizeText(zh, { simplifiedByVariant }) }))
      .filter(({ zh, normalizedName }) => zh !== normalizedName),
    lookAlikes: tables.lookAlikes,
    priceWords: tables.priceWords,
    properNouns: listProperNouns(tables),
  };
  checkDictionary(tables, buildMenuIndex(dictionary));
  return dictionary;
}
