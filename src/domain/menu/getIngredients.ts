import type { MenuIndex } from './buildMenuIndex';
import type { Ingredient } from './dictionary';

export function getIngredients(ingredientIds: readonly string[], { ingredientsById }: MenuIndex): Ingredient[] {
  return ingredientIds.map(id => ingredientsById.get(id)).filter(ingredient => ingredient !== undefined);
}
