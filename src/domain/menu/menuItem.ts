import type { Dish, Ingredient } from './dictionary';
import type { Frame } from './recognizedPage';

/**
 * - `exact`: one dictionary dish, portion and marketing words aside.
 * - `approximate`: the same, after correcting one misread character.
 * - `partial`: some of the name is in the dictionary, or it is a dish whose note or description may change the recipe.
 * - `none`: none of it is.
 */
export type MatchType = 'exact' | 'approximate' | 'partial' | 'none';

export interface IngredientList {
  usual: Ingredient[];
  optional: Ingredient[];
}

export interface MenuWord {
  zh: string;
  /** Null for text that is not in the dictionary. */
  en: string | null;
  /** `zh` is the analyzer's correction of a misread word. */
  isCorrected: boolean;
  /** What the word states, not what it only suggests. */
  ingredients: Ingredient[];
}

export interface PricePortion {
  zh: string;
  en: string;
}

export interface PriceUnit {
  zh: string;
  /** Follows the amount: "each", "per 500 g". */
  en: string;
  isWeight: boolean;
}

export type MenuPrice =
  | {
      kind: 'fixed';
      /** Yuan, as a decimal string. */
      amount: string;
      portion: PricePortion | null;
      unit: PriceUnit | null;
    }
  | { kind: 'market' };

export interface MenuItem {
  /** The name as recognised, before any correction. */
  sourceText: string;
  /** Equal for the same name in any script, width or spacing. */
  normalizedName: string;
  /** Empty when the name has unknown characters and no known food. */
  en: string;
  matchType: MatchType;
  /** Set when the name is one dictionary dish. */
  dish: Dish | null;
  words: MenuWord[];
  /** The characters that nothing explains. */
  unknownText: string;
  prices: MenuPrice[];
  frame: Frame | null;
  ingredients: IngredientList;
}
