import { ALLERGEN_IDS } from '../allergens/allergen';
import type { FoodRestrictions } from '../allergens/foodRestrictions';
import { listAllergens } from '../allergens/listAllergens';
import type { Course } from '../menu/dictionary';
import type { MenuItem } from '../menu/menuItem';
import type { AllergyCardOptions } from './allergyCardOptions';
import type { BilingualText } from './bilingualText';
import type { CardContent } from './cardContent';
import { describeRestrictions } from './describeRestrictions';
import { getPrintedName } from './getPrintedName';
import { joinFoodNames } from './joinFoodNames';
import { listAllergenHighlights } from './listAllergenHighlights';
import { listRestrictionWordings } from './listRestrictionWordings';

const DRINK_COURSES: readonly Course[] = ['tea_coffee', 'soft_drink', 'alcohol'];

/**
 * One question for each of the user's restrictions, so that each answer has one meaning. With no restrictions, one for
 * each allergen of `item`. With neither, one general question.
 */
export function buildDishQuestionCards(
  item: MenuItem,
  restrictions: FoodRestrictions,
  options: AllergyCardOptions,
): CardContent[] {
  const userCards = splitRestrictions(restrictions).map(restriction => {
    const { allergyStatement, dietStatement } = describeRestrictions(restriction, options);
    return buildQuestionCard(item, restriction, allergyStatement ?? dietStatement);
  });
  if (userCards.length > 0) {
    return userCards;
  }
  const dishCards = listAllergens(item.ingredients).map(({ allergenId }) =>
    buildQuestionCard(item, { allergenIds: [allergenId], dietId: null }, null),
  );
  return dishCards.length > 0 ? dishCards : [buildGeneralCard(item)];
}

function splitRestrictions({ allergenIds, dietId }: FoodRestrictions): FoodRestrictions[] {
  return [
    ...ALLERGEN_IDS.filter(id => allergenIds.includes(id)).map(id => ({ allergenIds: [id], dietId: null })),
    ...(dietId ? [{ allergenIds: [], dietId }] : []),
  ];
}

function buildQuestionCard(
  item: MenuItem,
  restriction: FoodRestrictions,
  statement: BilingualText | null,
): CardContent {
  const question = buildQuestion(item, restriction);
  const text = statement ? { zh: `${statement.zh}\n${question.zh}`, en: `${statement.en} ${question.en}` } : question;
  return {
    leadZh: getPrintedName(item),
    ...text,
    highlights: listAllergenHighlights(text.zh, restriction),
    answerSetId: 'allergen',
  };
}

function buildQuestion(item: MenuItem, restriction: FoodRestrictions): BilingualText {
  const noun = getItemNoun(item);
  const foodNames = listRestrictionWordings(restriction).flatMap(({ foods }) => foods);
  const { zh, en } = joinFoodNames(foodNames, 'or');
  const alternativesZh = zh.replace(/、([^、]+)$/, '或$1');
  return { zh: `${noun.zh}里有${alternativesZh}吗？`, en: `Does ${noun.en} contain ${en}?` };
}

function buildGeneralCard(item: MenuItem): CardContent {
  const noun = getItemNoun(item);
  return {
    leadZh: getPrintedName(item),
    zh: `请问${noun.zh}里有哪些配料？\n麻烦您写下来。`,
    en: `What is in ${noun.en}? Please write the ingredients down.`,
  };
}

function getItemNoun({ dish }: MenuItem): BilingualText {
  return dish && DRINK_COURSES.includes(dish.course)
    ? { zh: '这款饮品', en: 'this drink' }
    : { zh: '这道菜', en: 'this dish' };
}
