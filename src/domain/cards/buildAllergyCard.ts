import type { FoodRestrictions } from '../allergens/foodRestrictions';
import type { AllergyCardOptions } from './allergyCardOptions';
import { joinLines, joinSentences, type BilingualText } from './bilingualText';
import type { CardContent } from './cardContent';
import { describeRestrictions } from './describeRestrictions';
import { joinFoodNames } from './joinFoodNames';
import { listAllergenHighlights } from './listAllergenHighlights';
import { listRestrictionWordings, type RestrictionWording } from './listRestrictionWordings';

const SEVERE_WARNING = { zh: '吃一点就可能有生命危险。', en: 'Even a little could be life-threatening.' };
const CLEAN_WOK_REQUEST = {
  zh: '请用干净的锅、厨具和新油，可以吗？',
  en: 'Please use a clean wok, clean utensils and fresh oil. Can you do that?',
};

/** Null when there are no restrictions. */
export function buildAllergyCard(restrictions: FoodRestrictions, options: AllergyCardOptions): CardContent | null {
  const wordings = listRestrictionWordings(restrictions);
  if (wordings.length === 0) {
    return null;
  }
  const { allergyStatement, dietStatement } = describeRestrictions(restrictions, options);
  const text = joinLines([
    allergyStatement && joinSentences([allergyStatement, options.severity === 'severe' ? SEVERE_WARNING : null]),
    allergyStatement && buildOmissionRequest(wordings.filter(({ isAllergy }) => isAllergy)),
    dietStatement,
    dietStatement && buildOmissionRequest(wordings.filter(({ isAllergy }) => !isAllergy)),
    CLEAN_WOK_REQUEST,
  ]);
  return { ...text, highlights: listAllergenHighlights(text.zh, restrictions), answerSetId: 'allergyRequest' };
}

function buildOmissionRequest(wordings: readonly RestrictionWording[]): BilingualText {
  const foodNames = wordings.flatMap(({ foods }) => foods);
  const { zh, en } = joinFoodNames(foodNames, 'or');
  return { zh: `请不要放${zh}。`, en: `Please don’t use ${en}.` };
}
