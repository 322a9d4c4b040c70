import { getPrintedName } from '../cards/getPrintedName';
import type { MatchType, MenuItem, MenuPrice } from '../menu/menuItem';

export const MAX_QUANTITY = 99;

export interface OrderLine {
  /** The same dish with the same price and ingredients is one line, so merging never drops a warning. */
  id: string;
  normalizedName: string;
  /** The menu's own name for the dish, and which of its prices is meant where no portion says so. */
  nameZh: string;
  nameEn: string;
  matchType: MatchType;
  /** Kept so that the order shows the warnings that the menu showed. */
  ingredientIds: { usual: string[]; optional: string[] };
  price: MenuPrice | null;
  quantity: number;
}

export function createOrderLine(item: MenuItem, price: MenuPrice | null): OrderLine {
  const { normalizedName, matchType, ingredients } = item;
  const ingredientIds = {
    usual: ingredients.usual.map(({ id }) => id).sort(),
    optional: ingredients.optional.map(({ id }) => id).sort(),
  };
  return {
    id: JSON.stringify([normalizedName, price, ingredientIds]),
    normalizedName,
    nameZh: getPrintedName(item) + describePriceChoice(item, price),
    nameEn: item.en,
    matchType,
    ingredientIds,
    price,
    quantity: 1,
  };
}

function describePriceChoice({ prices }: MenuItem, price: MenuPrice | null): string {
  const isAmbiguous = prices.length > 1 && price?.kind === 'fixed' && price.portion === null;
  return isAmbiguous ? `（${price.unit?.zh ?? `${price.amount}元`}）` : '';
}
