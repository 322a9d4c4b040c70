import { formatList } from '../text/formatList';
import type { BilingualText } from './bilingualText';
import { FOOD_NAMES, type FoodName } from './foodNames';

/** Lists each distinct name once: 虾、蟹、鱿鱼 and "shrimp, crab or squid". */
export function joinFoodNames(foodNames: readonly FoodName[], conjunction: 'and' | 'or'): BilingualText {
  const distinctNames = [...new Set(foodNames)];
  const englishNames = distinctNames.map(name => FOOD_NAMES[name]);
  return { zh: distinctNames.join('、'), en: formatList(englishNames, conjunction) };
}
