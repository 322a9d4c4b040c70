import type { MenuIndex } from './buildMenuIndex';
import type { Ingredient } from './dictionary';

export function getIngredients(ingredientIds: Iterable<string>, { ingredientsById }: MenuIndex): Ingredient[] {
  return Array.from(ingredientIds, id => ingredientsById.get(id)).filter(ingredient => ingredient !== undefined);
}
