import type { MenuIndex } from '../menu/buildMenuIndex';
import type { Dish } from '../menu/dictionary';
import { buildEnglishIndex, type EnglishIndex } from './buildEnglishIndex';
import { buildNameLists, type NameLists } from './buildNameLists';

export interface DishSearchIndex extends EnglishIndex, NameLists {
  /** Best known first. The other fields refer to a dish by its index in this array. */
  dishes: readonly Dish[];
  simplifiedByVariant: MenuIndex['simplifiedByVariant'];
}

export function buildDishSearchIndex(menuIndex: MenuIndex, popularDishIds: readonly string[]): DishSearchIndex {
  const { dishesById, dishesByName, simplifiedByVariant } = menuIndex;
  const popularDishes = popularDishIds.flatMap(dishId => dishesById.get(dishId) ?? []);
  // The more widely a dish is served, the more names menus have for it.
  const dishesByAliasCount = [...dishesById.values()].sort(
    (first, second) => second.aliases.length - first.aliases.length,
  );
  const dishes = [...new Set(popularDishes.concat(dishesByAliasCount))];
  return { dishes, simplifiedByVariant, ...buildEnglishIndex(dishes), ...buildNameLists(dishes, dishesByName) };
}
