import type { Ingredient } from './dictionary';
import type { MenuItem } from './menuItem';

/** True when `item` has a warning for any allergen or diet, whichever the user has chosen. */
export function hasWarning({ ingredients }: MenuItem): boolean {
  return ingredients.usual.some(causesWarning) || ingredients.optional.some(causesWarning);
}

function causesWarning({ contains, mayContain }: Ingredient): boolean {
  return contains.length > 0 || mayContain.length > 0;
}
