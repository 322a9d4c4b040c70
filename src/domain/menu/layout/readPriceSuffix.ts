import type { MenuIndex } from '../buildMenuIndex';
import type { PriceWord } from '../dictionary';
import { findPriceWordAfter } from '../findPriceWord';
import type { PricePortion, PriceUnit } from '../menuItem';
import { createPriceUnit } from './createPriceUnit';

interface PriceSuffix {
  end: number;
  /** True when a currency, or a unit after a slash, says that the number is a price. */
  isMarked: boolean;
  unit: PriceUnit | null;
  portion: PricePortion | null;
}

const BEFORE_CURRENCY = / ?\/?/y;
const BEFORE_UNIT = / ?[/每] ?\d{0,4}|一?/y;
const BEFORE_SIZE = / ?[(/]?/y;
const NUMBER_AHEAD = / ?\d/y;
const NAME_AHEAD = /[\u3400-\u9fff]/y;
const NAME_OR_PRICE_AHEAD = /[\s:)]{0,3}[\d¥\u3400-\u9fff]/y;

/** Reads on from the number that ends at `numberEnd`: 元/斤, 元（大）. It never takes the start of the next name. */
export function readPriceSuffix(
  text: string,
  numberEnd: number,
  mayHavePortion: boolean,
  menuIndex: MenuIndex,
): PriceSuffix {
  const suffix: PriceSuffix = { end: numberEnd, isMarked: false, unit: null, portion: null };
  const readWord = (leadPattern: RegExp, roles: PriceWord['role'][]) => {
    const lead = matchAt(leadPattern, text, suffix.end);
    const word = findPriceWordAfter(text, suffix.end + lead.length, roles, menuIndex);
    return word && { word, lead, end: suffix.end + lead.length + word.zh.length };
  };
  const startsName = (end: number) => menuIndex.maxNameLengthByPrefix.has(text.slice(end - 1, end + 1));

  const currency = readWord(BEFORE_CURRENCY, ['currency', 'currency_sign']);
  // In "$16 $18" the second sign belongs to the second number, and in "38 元宵" 元 belongs to the name.
  const isNextSign = currency?.word.role === 'currency_sign' && matchAt(NUMBER_AHEAD, text, currency.end) !== '';
  if (currency && !isNextSign && !(currency.lead === ' ' && startsName(currency.end))) {
    suffix.end = currency.end;
    suffix.isMarked = true;
  }
  if (suffix.end === text.length) {
    return suffix;
  }
  const unit = readWord(BEFORE_UNIT, ['unit']);
  const hasSlash = unit !== undefined && /[/每]/.test(unit.lead);
  if (unit && (hasSlash ? !startsName(unit.end) : !matchAt(NAME_AHEAD, text, unit.end))) {
    suffix.end = unit.end;
    suffix.isMarked ||= hasSlash;
    suffix.unit = createPriceUnit(unit.word, unit.lead.replace(/\D/g, ''));
  }
  const size = mayHavePortion ? readWord(BEFORE_SIZE, ['size']) : undefined;
  if (size && !matchAt(size.lead === '' || size.lead === '(' ? NAME_AHEAD : NAME_OR_PRICE_AHEAD, text, size.end)) {
    suffix.end = size.end;
    suffix.portion = { zh: size.word.zh, en: size.word.en };
  }
  return suffix;
}

function matchAt(stickyPattern: RegExp, text: string, index: number): string {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(text)?.[0] ?? '';
}
