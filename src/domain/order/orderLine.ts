import type { MatchType, MenuItem, MenuPrice } from '../menu/menuItem';

export const MAX_QUANTITY = 99;

export interface OrderLine {
  /** The same dish at the same price is one line. */
  id: string;
  normalizedName: string;
  /** The menu's own name for the dish. */
  nameZh: string;
  nameEn: string;
  matchType: MatchType;
  /** Kept so that the order shows the warnings that the menu showed. */
  ingredientIds: { usual: string[]; optional: string[] };
  price: MenuPrice | null;
  quantity: number;
}

export function createOrderLine(item: MenuItem, price: MenuPrice | null): OrderLine {
  const { normalizedName, matchType, dish, ingredients } = item;
  return {
    id: JSON.stringify([normalizedName, price]),
    normalizedName,
    // The text of an approximate match holds a misread character, which the menu does not print.
    nameZh: matchType === 'approximate' && dish ? dish.zh : item.sourceText,
    nameEn: item.en,
    matchType,
    ingredientIds: { usual: ingredients.usual.map(({ id }) => id), optional: ingredients.optional.map(({ id }) => id) },
    price,
    quantity: 1,
  };
}
