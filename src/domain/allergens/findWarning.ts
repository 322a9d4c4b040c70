import type { FoodTag } from '../menu/dictionary';
import type { IngredientList } from '../menu/menuItem';

export type WarningLevel = 'contains' | 'mayContain';

export interface Warning {
  level: WarningLevel;
  /** The ingredients that cause `level`. Each completes "From …". */
  ingredientNames: string[];
}

/** The strongest warning that `ingredients` give for any of `tags`. */
export function findWarning({ usual, optional }: IngredientList, tags: readonly FoodTag[]): Warning | null {
  const isAvoided = (tag: FoodTag) => tags.includes(tag);
  const certainSources = usual.filter(({ contains }) => contains.some(isAvoided));
  if (certainSources.length > 0) {
    return { level: 'contains', ingredientNames: certainSources.map(({ en }) => en) };
  }
  const possibleSources = [...usual, ...optional].filter(
    ({ contains, mayContain }) => contains.some(isAvoided) || mayContain.some(isAvoided),
  );
  return possibleSources.length > 0
    ? { level: 'mayContain', ingredientNames: possibleSources.map(({ en }) => en) }
    : null;
}
