import type { MenuIndex } from '../menu/buildMenuIndex';
import type { MenuItem } from '../menu/menuItem';
import type { OrderLine } from './orderLine';

/** What decides the line's warnings. If a newer pack has dropped one of its ingredients, the match is not exact. */
export function resolveOrderLine(
  { ingredientIds: { usual, optional }, matchType }: OrderLine,
  { ingredientsById }: MenuIndex,
): Pick<MenuItem, 'ingredients' | 'matchType'> {
  const findIngredients = (ids: string[]) => ids.flatMap(id => ingredientsById.get(id) ?? []);
  return {
    ingredients: { usual: findIngredients(usual), optional: findIngredients(optional) },
    matchType: [...usual, ...optional].every(id => ingredientsById.has(id)) ? matchType : 'partial',
  };
}
