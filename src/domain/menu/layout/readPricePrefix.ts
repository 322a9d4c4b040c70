import type { MenuIndex } from '../buildMenuIndex';
import { findPriceWordBefore } from '../findPriceWord';
import type { PricePortion, PriceUnit } from '../menuItem';
import { createPriceUnit } from './createPriceUnit';

interface PricePrefix {
  start: number;
  hasCurrency: boolean;
  /** True when a word such as 月售 or 原价 says that the number is not what the dish costs. */
  isCount: boolean;
  portion: PricePortion | null;
  unit: PriceUnit | null;
}

const FILLER_CHARACTERS = ' \t:.…)';
const UNIT_MARKERS = '每/(';
const MAX_WORD_LENGTH = 6;

/** Reads backwards from the number at `numberStart`, no further than `minStart`: 大份 ¥, 每斤, 月售. */
export function readPricePrefix(
  text: string,
  numberStart: number,
  minStart: number,
  menuIndex: MenuIndex,
): PricePrefix {
  const skipFiller = (index: number) => {
    while (index > minStart && FILLER_CHARACTERS.includes(text.charAt(index - 1))) {
      index--;
    }
    return index;
  };
  const currencyEnd = skipFiller(numberStart);
  const currency = findPriceWordBefore(
    text,
    currencyEnd,
    numberStart === 1 ? ['currency_sign', 'misread_sign'] : ['currency_sign'],
    menuIndex,
  );
  const hasCurrency = currency !== undefined && currencyEnd > minStart;
  const start = hasCurrency ? currencyEnd - currency.zh.length : numberStart;
  const prefix: PricePrefix = { start, hasCurrency, isCount: false, portion: null, unit: null };

  const labelEnd = skipFiller(start);
  const label = findPriceWordBefore(text, labelEnd, ['size', 'counter', 'unit'], menuIndex);
  const labelStart = labelEnd - (label?.zh.length ?? 0);
  if (!label || labelStart < minStart) {
    return prefix;
  }
  if (label.role === 'unit') {
    const isPerUnit = labelStart > minStart && UNIT_MARKERS.includes(text.charAt(labelStart - 1));
    return isPerUnit ? { ...prefix, start: labelStart - 1, unit: createPriceUnit(label, '') } : prefix;
  }
  if (endsLongerWord(text, labelStart, labelEnd, menuIndex)) {
    return prefix;
  }
  return label.role === 'counter'
    ? { ...prefix, start: labelStart, isCount: true }
    : { ...prefix, start: labelStart, portion: { zh: label.zh, en: label.en } };
}

/** The 中 of 鸡翅中 is not a size. */
function endsLongerWord(text: string, start: number, end: number, { termsByName, dishesByName }: MenuIndex): boolean {
  for (let wordStart = Math.max(end - MAX_WORD_LENGTH, 0); wordStart < start; wordStart++) {
    const word = text.slice(wordStart, end).replaceAll(' ', '');
    if (word.length > end - start && (termsByName.has(word) || dishesByName.has(word))) {
      return true;
    }
  }
  return false;
}
