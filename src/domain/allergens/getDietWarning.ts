import { FLESH_TAGS, type FoodTag } from '../menu/dictionary';
import type { IngredientList } from '../menu/menuItem';
import { findWarning, type Warning } from './findWarning';
import type { DietId } from './foodRestrictions';

export interface DietWarning extends Warning {
  dietId: DietId;
}

const AVOIDED_TAGS: Record<DietId, readonly FoodTag[]> = {
  vegetarian: FLESH_TAGS,
  vegan: [...FLESH_TAGS, 'egg', 'dairy', 'animal_product'],
  no_beef: ['beef'],
};

export function getDietWarning(ingredients: IngredientList, dietId: DietId): DietWarning | null {
  const warning = findWarning(ingredients, AVOIDED_TAGS[dietId]);
  return warning && { dietId, ...warning };
}
