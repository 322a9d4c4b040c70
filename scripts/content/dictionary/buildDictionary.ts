import path from 'node:path';
import { dictionarySchema, type Dictionary } from '../../../src/domain/menu/dictionary';
import { readTable } from '../readTable';

export function buildDictionary(contentDirectory: string): Dictionary {
  return {
    ingredients: readTable(path.join(contentDirectory, 'ingredients.tsv'), dictionarySchema.shape.ingredients.element),
  };
}
