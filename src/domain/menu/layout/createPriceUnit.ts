import type { PriceWord } from '../dictionary';
import type { PriceUnit } from '../menuItem';

/** `count` is the 3 of 10元/3串, or empty. */
export function createPriceUnit({ zh, en, grams }: PriceWord, count: string): PriceUnit {
  if (grams !== null) {
    return { zh: count + zh, en: `per ${grams * Number(count || 1)} g`, isWeight: true };
  }
  return { zh: count + zh, en: Number(count) > 1 ? `for ${count}` : en, isWeight: false };
}
