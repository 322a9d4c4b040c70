import type { MenuIndex } from '../menu/buildMenuIndex';
import type { Dish } from '../menu/dictionary';
import { buildEnglishIndex, type EnglishIndex } from './buildEnglishIndex';
import { buildChineseNames, buildPinyinNames, type NameList } from './nameLists';

export interface DishSearchIndex extends EnglishIndex {
  /** Best known first. The other fields refer to a dish by its index in this array. */
  dishes: readonly Dish[];
  chineseNames: readonly NameList[];
  pinyinNames: readonly NameList[];
  simplifiedByVariant: MenuIndex['simplifiedByVariant'];
}

export function buildDishSearchIndex(menuIndex: MenuIndex, popularDishIds: readonly string[]): DishSearchIndex {
  const { dishesById, dishesByName, simplifiedByVariant } = menuIndex;
  const popularDishes = popularDishIds.flatMap(dishId => dishesById.get(dishId) ?? []);
  // The more widely a dish is served, the more names menus have for it.
  const dishesByAliasCount: Dish[][] = [];
  dishesById.forEach(dish => (dishesByAliasCount[dish.aliases.length] ??= []).push(dish));
  const dishes = [...new Set(popularDishes.concat(...Object.values(dishesByAliasCount).reverse()))];
  return {
    ...buildEnglishIndex(dishes),
    dishes,
    chineseNames: buildChineseNames(dishes, dishesByName),
    pinyinNames: buildPinyinNames(dishes, popularDishes.length),
    simplifiedByVariant,
  };
}
