import type { MenuIndex } from './buildMenuIndex';
import type { Dish } from './dictionary';
import { getIngredients } from './getIngredients';
import type { MenuItem } from './menuItem';
import { normalizeText } from './normalizeText';

/** The item that scanning the name of `dish` gives, so that search and detail show the same warnings as a scan. */
export function createDishItem(dish: Dish, menuIndex: MenuIndex): MenuItem {
  const usual = getIngredients(dish.ingredientIds, menuIndex);
  return {
    sourceText: dish.zh,
    normalizedName: normalizeText(dish.zh, menuIndex),
    en: dish.en,
    matchType: 'exact',
    dish,
    words: [{ zh: dish.zh, en: dish.en, isCorrected: false, ingredients: usual }],
    unknownText: '',
    prices: [],
    frame: null,
    ingredients: { usual, optional: getIngredients(dish.optionalIngredientIds, menuIndex) },
  };
}
