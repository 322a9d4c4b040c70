import type { IngredientList } from '../menu/menuItem';
import type { FoodRestrictions } from './foodRestrictions';
import { listAllergens, type AllergenWarning } from './listAllergens';

/** Every allergen of `ingredients`, with those that the user avoids first. */
export function listAllergensForUser(
  ingredients: IngredientList,
  { allergenIds }: FoodRestrictions,
): (AllergenWarning & { isAvoided: boolean })[] {
  return listAllergens(ingredients)
    .map(warning => ({ ...warning, isAvoided: allergenIds.includes(warning.allergenId) }))
    .sort((first, second) => Number(second.isAvoided) - Number(first.isAvoided));
}
