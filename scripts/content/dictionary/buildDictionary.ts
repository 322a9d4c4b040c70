import type { Dictionary } from '../../../src/domain/menu/dictionary';
import { createPinyinGenerator } from './createPinyinGenerator';
import { generateCharacterVariants } from './generateCharacterVariants';
import { listProperNouns } from './listProperNouns';
import { readDictionaryTables } from './readDictionaryTables';

export function buildDictionary(contentDirectory: string): Dictionary {
  const tables = readDictionaryTables(contentDirectory);
  const generatePinyin = createPinyinGenerator(tables.pinyinOverrides);
  return {
    ingredients: tables.ingredients,
    dishes: tables.dishes.map(dish => ({ ...dish, pinyin: generatePinyin(dish.zh) })),
    terms: tables.terms,
    characterVariants: generateCharacterVariants(tables),
    lookAlikes: tables.lookAlikes,
    priceWords: tables.priceWords,
    properNouns: listProperNouns(tables),
  };
}
