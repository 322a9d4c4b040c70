import type { MenuItem } from '../menu/menuItem';
import { findWarning, type WarningLevel } from './findWarning';
import type { FoodRestrictions } from './foodRestrictions';
import { getDietWarning } from './getDietWarning';

/** `notListed` is an exact dictionary dish with no warning. Anything else with no warning is `unknown`. */
export type AllergenStatus = WarningLevel | 'unknown' | 'notListed';

export function getAllergenStatus(
  { ingredients, matchType }: Pick<MenuItem, 'ingredients' | 'matchType'>,
  { allergenIds, dietId }: FoodRestrictions,
): AllergenStatus {
  const levels = [findWarning(ingredients, allergenIds)?.level, dietId && getDietWarning(ingredients, dietId)?.level];
  if (levels.includes('contains')) {
    return 'contains';
  }
  if (levels.includes('mayContain')) {
    return 'mayContain';
  }
  return matchType === 'exact' ? 'notListed' : 'unknown';
}
