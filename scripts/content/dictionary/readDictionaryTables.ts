import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import {
  characterVariantSchema,
  dishSchema,
  ingredientSchema,
  lookAlikeSchema,
  priceWordSchema,
  termSchema,
} from '../../../src/domain/menu/dictionary';
import { listCellSchema, readTable } from '../readTable';

export type DictionaryTables = ReturnType<typeof readDictionaryTables>;

/** The dictionary's source rows, each with its location. */
export function readDictionaryTables(contentDirectory: string) {
  const readFile = <Row>(fileName: string, rowSchema: z.ZodType<Row>) =>
    readTable(path.join(contentDirectory, fileName), rowSchema);
  const readDirectory = <Row>(directoryName: string, rowSchema: z.ZodType<Row>) =>
    readdirSync(path.join(contentDirectory, directoryName))
      .filter(fileName => fileName.endsWith('.tsv'))
      .sort()
      .flatMap(fileName => readFile(path.join(directoryName, fileName), rowSchema));

  return {
    ingredients: readFile('ingredients.tsv', ingredientRowSchema),
    dishes: readDirectory('dishes', dishRowSchema),
    terms: readDirectory('terms', termRowSchema),
    characterVariants: readFile('character-variants.tsv', characterVariantRowSchema),
    lookAlikes: readFile('look-alikes.tsv', lookAlikeRowSchema),
    priceWords: readFile('price-words.tsv', priceWordRowSchema),
    pinyinOverrides: readFile('pinyin.tsv', pinyinRowSchema),
  };
}

type Cells = Partial<Record<string, string>>;

function parseList(cell = ''): string[] {
  return [...new Set(listCellSchema.parse(cell))];
}

function parseEntryCells(cells: Cells) {
  return {
    ...cells,
    ingredientIds: parseList(cells.ingredients),
    optionalIngredientIds: parseList(cells.optional_ingredients),
    aliases: parseList(cells.aliases),
  };
}

const ingredientRowSchema = z.preprocess(
  (cells: Cells) => ({ ...cells, contains: parseList(cells.contains), mayContain: parseList(cells.may_contain) }),
  ingredientSchema,
);

const dishRowSchema = z.preprocess(
  (cells: Cells) => ({ ...parseEntryCells(cells), spiceLevel: Number(cells.spice || NaN) }),
  dishSchema.omit({ pinyin: true }),
);

const termRowSchema = z.preprocess(parseEntryCells, termSchema);

const characterVariantRowSchema = characterVariantSchema.refine(
  ({ variant, simplified }) => [...variant].length === 1 && variant.length === simplified.length,
  'variant and simplified must be one character each, of the same UTF-16 length',
);

const lookAlikeRowSchema = z.preprocess(
  (cells: Cells) => ({ ...cells, intended: parseList(cells.intended) }),
  lookAlikeSchema,
);

const priceWordRowSchema = z.preprocess(
  (cells: Cells) => ({ ...cells, grams: cells.grams ? Number(cells.grams) : null }),
  priceWordSchema,
);

const pinyinRowSchema = z
  .object({ zh: z.string().min(1), pinyin: z.string().min(1) })
  .refine(({ zh, pinyin }) => [...zh].length === pinyin.split(' ').length, 'pinyin must have one syllable a character');
