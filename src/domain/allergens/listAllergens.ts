import type { IngredientList } from '../menu/menuItem';
import { ALLERGEN_IDS, type AllergenId } from './allergen';
import { findWarning, type Warning } from './findWarning';

export interface AllergenWarning extends Warning {
  allergenId: AllergenId;
}

/** At most one warning an allergen: `contains` first, then in the order of `ALLERGEN_IDS`. */
export function listAllergens(ingredients: IngredientList): AllergenWarning[] {
  const warnings = ALLERGEN_IDS.flatMap(allergenId => {
    const warning = findWarning(ingredients, [allergenId]);
    return warning ? [{ allergenId, ...warning }] : [];
  });
  return [
    ...warnings.filter(({ level }) => level === 'contains'),
    ...warnings.filter(({ level }) => level === 'mayContain'),
  ];
}
