import type { IngredientList } from './menuItem';

/** An ingredient that is usual in either list is usual in the result. */
export function uniteIngredients(first: IngredientList, second: IngredientList): IngredientList {
  const usual = new Set([...first.usual, ...second.usual]);
  const optional = new Set([...first.optional, ...second.optional]);
  return { usual: [...usual], optional: [...optional].filter(ingredient => !usual.has(ingredient)) };
}
