import type { FoodRestrictions } from '../allergens/foodRestrictions';
import { listRestrictionWordings } from './listRestrictionWordings';

/** The allergens and their sources that occur in `zh`. Diets, pork and alcohol stay plain, so that red means danger. */
export function listAllergenHighlights(zh: string, restrictions: FoodRestrictions): string[] {
  const foodNames = listRestrictionWordings(restrictions)
    .filter(({ isAllergy }) => isAllergy)
    .flatMap(({ names, foods, mainHiddenSource }) => [...names, ...foods, mainHiddenSource]);
  return [...new Set(foodNames)].filter(foodName => zh.includes(foodName));
}
