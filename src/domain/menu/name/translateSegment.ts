import type { MenuIndex } from '../buildMenuIndex';
import { HEAD_NOUN_SEPARATOR } from '../dictionary';
import { findPriceWordBefore } from '../findPriceWord';
import type { Segment } from './segment';

/** The English for `segment` as it reads inside a sentence, or null for unknown Chinese. */
export function translateSegment({ kind, zh, term, dish }: Segment, menuIndex: MenuIndex): string | null {
  if (term) {
    const readings = term.en.split(HEAD_NOUN_SEPARATOR);
    return readings.at(kind === 'form' ? -1 : 0) ?? null;
  }
  if (dish) {
    const [firstWord = ''] = dish.en.split(/[ ,-]/, 1);
    return menuIndex.properNouns.has(firstWord) ? dish.en : dish.en.charAt(0).toLowerCase() + dish.en.slice(1);
  }
  if (kind === 'quantity') {
    return translateQuantity(zh, menuIndex);
  }
  return kind === 'latin' ? zh.toUpperCase() : null;
}

function translateQuantity(zh: string, menuIndex: MenuIndex): string {
  const unit = findPriceWordBefore(zh, zh.length, ['unit', 'measure'], menuIndex);
  if (!unit) {
    return zh;
  }
  const count = zh.slice(0, -unit.zh.length);
  if (unit.grams !== null && Number(count) > 0) {
    return `${Math.round(Number(count) * unit.grams)} g`;
  }
  return unit.role === 'measure' ? unit.en.replace('#', count) : `×${count}`;
}
