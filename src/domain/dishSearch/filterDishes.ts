import type { FoodRestrictions } from '../allergens/foodRestrictions';
import { getAllergenStatus } from '../allergens/getAllergenStatus';
import type { MenuIndex } from '../menu/buildMenuIndex';
import type { Course, Cuisine, Dish } from '../menu/dictionary';

export interface DishFilters {
  cuisine: Cuisine | null;
  course: Course | null;
  hidesFlagged: boolean;
}

export const NO_DISH_FILTERS: DishFilters = { cuisine: null, course: null, hidesFlagged: false };

export function filterDishes(
  dishes: readonly Dish[],
  { cuisine, course, hidesFlagged }: DishFilters,
  restrictions: FoodRestrictions,
  menuIndex: MenuIndex,
): Dish[] {
  // Judging each ingredient once is about 20 times less work than judging each dish.
  const flaggedIds = new Set(hidesFlagged ? listFlaggedIngredientIds(restrictions, menuIndex) : []);
  // A bound built-in spares one interpreted call for each ingredient of each dish.
  const isFlagged = flaggedIds.has.bind(flaggedIds);
  return dishes.filter(
    dish =>
      (cuisine === null || dish.cuisine === cuisine) &&
      (course === null || dish.course === course) &&
      !(hidesFlagged && (dish.ingredientIds.some(isFlagged) || dish.optionalIngredientIds.some(isFlagged))),
  );
}

function listFlaggedIngredientIds(restrictions: FoodRestrictions, { ingredientsById }: MenuIndex): string[] {
  return [...ingredientsById.values()]
    .filter(
      ingredient =>
        getAllergenStatus({ matchType: 'exact', ingredients: { usual: [ingredient], optional: [] } }, restrictions) !==
        'notListed',
    )
    .map(ingredient => ingredient.id);
}
