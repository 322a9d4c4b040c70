import type { MenuIndex } from '../menu/buildMenuIndex';
import { getIngredients } from '../menu/getIngredients';
import type { MenuItem } from '../menu/menuItem';
import type { OrderLine } from './orderLine';

/** What decides the line's warnings. If a newer pack has dropped one of its ingredients, the match is not exact. */
export function resolveOrderLine(
  { ingredientIds: { usual, optional }, matchType }: OrderLine,
  menuIndex: MenuIndex,
): Pick<MenuItem, 'ingredients' | 'matchType'> {
  return {
    ingredients: { usual: getIngredients(usual, menuIndex), optional: getIngredients(optional, menuIndex) },
    matchType: [...usual, ...optional].every(id => menuIndex.ingredientsById.has(id)) ? matchType : 'partial',
  };
}
