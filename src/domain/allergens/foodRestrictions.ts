import type { AllergenId } from './allergen';

export const DIET_IDS = ['vegetarian', 'vegan', 'no_beef'] as const;

export type DietId = (typeof DIET_IDS)[number];

export const DIET_NAMES: Record<DietId, { en: string; zh: string }> = {
  vegetarian: { en: 'Vegetarian', zh: '素食' },
  vegan: { en: 'Vegan', zh: '纯素' },
  no_beef: { en: 'No beef', zh: '不吃牛肉' },
};

/** What each diet leaves out. */
export const DIET_CONFLICT_NAMES: Record<DietId, string> = {
  vegetarian: 'Meat or seafood',
  vegan: 'Animal products',
  no_beef: 'Beef',
};

/** What the user avoids. */
export interface FoodRestrictions {
  allergenIds: readonly AllergenId[];
  dietId: DietId | null;
}
