import type { DietId, FoodRestrictions } from '../allergens/foodRestrictions';
import type { AllergyCardOptions } from './allergyCardOptions';
import type { BilingualText } from './bilingualText';
import type { FoodName } from './foodNames';
import { joinFoodNames } from './joinFoodNames';
import { listRestrictionWordings } from './listRestrictionWordings';

interface RestrictionStatements {
  allergyStatement: BilingualText | null;
  /** Covers the diet, pork and alcohol. */
  dietStatement: BilingualText | null;
}

const SUBJECTS = {
  me: { zh: '我', has: 'I have', is: 'I’m', avoids: 'I don’t eat' },
  child: { zh: '我的孩子', has: 'My child has', is: 'My child is', avoids: 'My child doesn’t eat' },
};

const DIET_PREDICATES: Record<DietId, BilingualText | null> = {
  vegetarian: { zh: '吃素', en: 'vegetarian' },
  vegan: { zh: '吃纯素', en: 'vegan' },
  no_beef: null,
};

export function describeRestrictions(
  restrictions: FoodRestrictions,
  options: AllergyCardOptions,
): RestrictionStatements {
  const wordings = listRestrictionWordings(restrictions);
  const allergenNames = wordings.flatMap(({ isAllergy, names }) => (isAllergy ? names : []));
  const avoidedNames = wordings.flatMap(({ isAllergy, names }) => (isAllergy ? [] : names));
  return {
    allergyStatement: allergenNames.length > 0 ? describeAllergies(allergenNames, options) : null,
    dietStatement: avoidedNames.length > 0 ? describeDiet(avoidedNames, restrictions.dietId, options) : null,
  };
}

// A mild allergy is stated as a plain allergy, because a kitchen reads 轻微 (mild) as "a little is fine".
function describeAllergies(foodNames: readonly FoodName[], { subject, severity }: AllergyCardOptions): BilingualText {
  const { zh, has } = SUBJECTS[subject];
  const foods = joinFoodNames(foodNames, 'and');
  return severity === 'severe'
    ? { zh: `${zh}对${foods.zh}严重过敏。`, en: `${has} a severe allergy to ${foods.en}.` }
    : { zh: `${zh}对${foods.zh}过敏。`, en: `${has} an allergy to ${foods.en}.` };
}

function describeDiet(
  foodNames: readonly FoodName[],
  dietId: DietId | null,
  { subject }: AllergyCardOptions,
): BilingualText {
  const { zh, is, avoids } = SUBJECTS[subject];
  const foods = joinFoodNames(foodNames, 'or');
  const predicate = dietId && DIET_PREDICATES[dietId];
  return predicate
    ? { zh: `${zh}${predicate.zh}，不吃${foods.zh}。`, en: `${is} ${predicate.en}. ${avoids} ${foods.en}.` }
    : { zh: `${zh}不吃${foods.zh}。`, en: `${avoids} ${foods.en}.` };
}
