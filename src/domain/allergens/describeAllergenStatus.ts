import type { MenuItem } from '../menu/menuItem';
import { formatList } from '../text/formatList';
import { ALLERGEN_NAMES } from './allergen';
import type { WarningLevel } from './findWarning';
import { DIET_CONFLICT_NAMES, type FoodRestrictions } from './foodRestrictions';
import { getAllergenStatus } from './getAllergenStatus';
import { getDietWarning } from './getDietWarning';
import { listAllergens } from './listAllergens';

/** The text of an item's banner, which names every warning for the user. Null for `notListed`. */
export function describeAllergenStatus(
  item: Pick<MenuItem, 'ingredients' | 'matchType'>,
  restrictions: FoodRestrictions,
): string | null {
  const status = getAllergenStatus(item, restrictions);
  if (status === 'notListed') {
    return null;
  }
  if (status === 'unknown') {
    return 'Ingredients unknown. Ask first.';
  }
  const containedNames = listWarningNames(item, restrictions, 'contains');
  const possibleNames = listWarningNames(item, restrictions, 'mayContain');
  if (status === 'mayContain') {
    return `May contain ${formatList(possibleNames)}. Ask first.`;
  }
  const possibleText = possibleNames.length > 0 ? `. May contain ${formatList(possibleNames)}.` : '';
  return `Contains ${formatList(containedNames)}${possibleText}`;
}

function listWarningNames(
  { ingredients }: Pick<MenuItem, 'ingredients'>,
  { allergenIds, dietId }: FoodRestrictions,
  level: WarningLevel,
): string[] {
  const allergenNames = listAllergens(ingredients)
    .filter(warning => warning.level === level && allergenIds.includes(warning.allergenId))
    .map(warning => ALLERGEN_NAMES[warning.allergenId].en.toLowerCase());
  const conflictsWithDiet = dietId !== null && getDietWarning(ingredients, dietId)?.level === level;
  return conflictsWithDiet ? [...allergenNames, DIET_CONFLICT_NAMES[dietId].toLowerCase()] : allergenNames;
}
