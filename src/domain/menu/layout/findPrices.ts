import type { MenuIndex } from '../buildMenuIndex';
import { findPriceWordAfter } from '../findPriceWord';
import type { MenuPrice } from '../menuItem';
import { readPricePrefix } from './readPricePrefix';
import { readPriceSuffix } from './readPriceSuffix';

/** A stretch of a line that is not part of a name. A count such as 月售200 has no prices. */
export interface PriceSpan {
  start: number;
  end: number;
  prices: MenuPrice[];
}

const AMOUNT = /^(?:[1-9]\d{0,4}|0)(?:\.\d\d?)?$/;
const THOUSANDS_SEPARATOR = /,(?=\d{3})/g;
const AMOUNT_SEPARATOR = /[-~=/]/;
const MAX_UNMARKED_AMOUNT = 1899;
const WORD_CHARACTER = /[a-z\u3400-\u9fff]/;

/** The prices in the normalised `text`, in order. Numbering, quantities and phone numbers are not prices. */
export function findPrices(text: string, menuIndex: MenuIndex): PriceSpan[] {
  const spans: PriceSpan[] = [];
  const firstWordIndex = text.search(WORD_CHARACTER);
  const pattern = menuIndex.amountPattern;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const minStart = spans.at(-1)?.end ?? 0;
    const start = match.index;
    const end = start + match[0].length;
    if (start < minStart) {
      continue;
    }
    const prefix = readPricePrefix(text, start, minStart, menuIndex);
    const suffix = readPriceSuffix(text, end, prefix.portion === null, menuIndex);
    const amounts = match[0].replace(THOUSANDS_SEPARATOR, '').replace(',', '.').split(AMOUNT_SEPARATOR);
    const isMarked = prefix.hasCurrency || suffix.isMarked;
    if (findPriceWordAfter(text, start, ['market'], menuIndex)) {
      // 限时价 and 午市价 label the number after them.
      if (!/^[\s:¥]*\d/.test(text.slice(end, end + 4))) {
        spans.push({ start, end: suffix.end, prices: [{ kind: 'market' }] });
      }
    } else if (prefix.isCount) {
      spans.push({ start: prefix.start, end: suffix.end, prices: [] });
    } else if (
      amounts.every(amount => AMOUNT.test(amount) && (isMarked || Number(amount) <= MAX_UNMARKED_AMOUNT)) &&
      (isMarked || !isPartOfName(text, start, end, firstWordIndex >= suffix.end, menuIndex))
    ) {
      const portion = prefix.portion ?? suffix.portion;
      spans.push({
        start: prefix.start,
        end: suffix.end,
        prices: amounts.map(amount => ({ kind: 'fixed', amount, portion, unit: suffix.unit })),
      });
    }
  }
  return spans;
}

/** Whether a number with no currency is numbering (12.拌面), a grade (M9和牛) or a quantity (10串). */
function isPartOfName(
  text: string,
  start: number,
  end: number,
  isBeforeFirstWord: boolean,
  menuIndex: MenuIndex,
): boolean {
  const textAfter = text.slice(end, end + 4);
  // A lone character after a number is more often a misread 元 than a name.
  if (isBeforeFirstWord && textAfter.length > 1) {
    return true;
  }
  const isGrade =
    /^[a-z](?![a-z])./.test(textAfter) ||
    (/(?:^|[^a-z])[a-z]$/.test(text.substring(start - 2, start)) && WORD_CHARACTER.test(textAfter));
  const unit = findPriceWordAfter(text, end, ['unit', 'measure'], menuIndex);
  // In 宫保鸡丁38锅包肉42, 锅 starts the next name.
  const startsName = unit?.zh.length === 1 && menuIndex.maxNameLengthByPrefix.has(textAfter.slice(0, 2));
  return isGrade || (unit !== undefined && !startsName);
}
