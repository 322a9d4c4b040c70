import type { FoodRestrictions } from '../allergens/foodRestrictions';
import type { AllergyCardOptions } from './allergyCardOptions';
import { joinSentences } from './bilingualText';
import type { CardContent } from './cardContent';
import { describeRestrictions } from './describeRestrictions';
import { joinFoodNames } from './joinFoodNames';
import { listAllergenHighlights } from './listAllergenHighlights';
import { listRestrictionWordings } from './listRestrictionWordings';

/**
 * One line for an order or a remarks field, or null when there are no restrictions. `zh` has under 50 characters for
 * up to three allergens. Allergies come first, so they survive in a field that truncates a longer note.
 */
export function buildAllergyNote(restrictions: FoodRestrictions, options: AllergyCardOptions): CardContent | null {
  const hiddenSources = listRestrictionWordings(restrictions).map(({ mainHiddenSource }) => mainHiddenSource);
  if (hiddenSources.length === 0) {
    return null;
  }
  const { allergyStatement, dietStatement } = describeRestrictions(restrictions, options);
  const { zh, en } = joinFoodNames(hiddenSources, 'or');
  const text = joinSentences([
    allergyStatement,
    dietStatement,
    { zh: `${zh}也不能放，请先洗锅。`, en: `No ${en} either, and please wash the wok first.` },
  ]);
  return { ...text, highlights: listAllergenHighlights(text.zh, restrictions) };
}
