import { z } from 'zod';
import { ALLERGEN_IDS } from '../allergens/allergen';

/** The allergens, and what diets need besides: `meat` is any flesh that has no tag of its own. */
export const FOOD_TAGS = [...ALLERGEN_IDS, 'beef', 'meat', 'animal_product'] as const;
export const FLESH_TAGS: readonly FoodTag[] = ['pork', 'beef', 'meat', 'fish', 'shellfish'];

// prettier-ignore
export const CUISINES = [
  'home', 'sichuan', 'hunan', 'cantonese', 'chaoshan', 'hakka', 'hong_kong', 'shanghai', 'jiangsu', 'zhejiang', 'anhui',
  'fujian', 'taiwan', 'shandong', 'beijing', 'northern', 'dongbei', 'northwest', 'xinjiang', 'mongolian', 'tibetan',
  'yunnan', 'guizhou', 'guangxi', 'hainan', 'hubei', 'jiangxi', 'japanese', 'korean', 'southeast_asian', 'indian',
  'western',
] as const;

// prettier-ignore
export const COURSES = [
  'cold', 'meat', 'poultry', 'seafood', 'vegetable', 'tofu_egg', 'soup', 'noodle', 'rice', 'dumpling', 'bread',
  'dim_sum', 'breakfast', 'hot_pot', 'dip', 'grill', 'snack', 'dessert', 'tea_coffee', 'soft_drink', 'alcohol',
] as const;

// prettier-ignore
const TERM_KINDS = [
  'protein', 'food', 'part', 'cut', 'method', 'flavour', 'sauce', 'form', 'base', 'place', 'modifier', 'substitute',
  'omission', 'brand', 'portion', 'marketing', 'connector', 'heading', 'word', 'character', 'english',
] as const;

/** In a term's `en`, precedes the reading that it has as the head noun of a name: "chilled; jelly". */
export const HEAD_NOUN_SEPARATOR = '; ';

const textSchema = z.string().min(1);
const foodTagsSchema = z.array(z.enum(FOOD_TAGS));

export const ingredientSchema = z.object({
  id: textSchema,
  en: textSchema,
  contains: foodTagsSchema,
  mayContain: foodTagsSchema,
});

const entrySchema = z.object({
  zh: textSchema,
  en: textSchema,
  ingredientIds: z.array(textSchema),
  optionalIngredientIds: z.array(textSchema),
  aliases: z.array(textSchema),
});

export const dishSchema = entrySchema.extend({
  id: textSchema,
  pinyin: textSchema,
  description: textSchema,
  cuisine: z.enum(CUISINES),
  course: z.enum(COURSES),
  spiceLevel: z.int().min(0).max(3),
});

export const termSchema = entrySchema.extend({ kind: z.enum(TERM_KINDS) });

export const characterVariantSchema = z.object({ variant: textSchema, simplified: textSchema });

/** `intended` lists the characters that text recognition or a typist mistakes for `misread`. */
export const lookAlikeSchema = z.object({ misread: z.string().length(1), intended: z.array(z.string().length(1)) });

export const priceWordSchema = z.object({
  zh: textSchema,
  en: z.string(),
  role: z.enum(['currency', 'currency_sign', 'misread_sign', 'size', 'unit', 'measure', 'counter', 'market']),
  /** Set for a unit of weight. */
  grams: z.number().positive().nullable(),
});

export const dictionarySchema = z.object({
  ingredients: z.array(ingredientSchema),
  dishes: z.array(dishSchema),
  terms: z.array(termSchema),
  characterVariants: z.array(characterVariantSchema),
  /** The few names that `normalizeText` changes, which spares the phone normalising every name. */
  normalizedNames: z.array(z.object({ zh: textSchema, normalizedName: textSchema })),
  lookAlikes: z.array(lookAlikeSchema),
  priceWords: z.array(priceWordSchema),
  /** The first words of dish names that keep their capital inside a sentence. */
  properNouns: z.array(z.object({ en: textSchema })),
});

export type Dictionary = z.infer<typeof dictionarySchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
export type Dish = z.infer<typeof dishSchema>;
export type Term = z.infer<typeof termSchema>;
export type PriceWord = z.infer<typeof priceWordSchema>;
export type TermKind = Term['kind'];
export type Cuisine = Dish['cuisine'];
export type Course = Dish['course'];
export type FoodTag = (typeof FOOD_TAGS)[number];
