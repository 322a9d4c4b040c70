import { ALLERGEN_NAMES } from './allergen';
import { DIET_NAMES, type FoodRestrictions } from './foodRestrictions';

export function hasRestrictions({ allergenIds, dietId }: FoodRestrictions): boolean {
  return allergenIds.length > 0 || dietId !== null;
}

/** For example "Peanut, Shellfish, Vegan". */
export function formatRestrictions({ allergenIds, dietId }: FoodRestrictions): string {
  const names = [...allergenIds.map(id => ALLERGEN_NAMES[id]), ...(dietId ? [DIET_NAMES[dietId]] : [])];
  return names.length > 0 ? names.map(name => name.en).join(', ') : 'No allergens set';
}
