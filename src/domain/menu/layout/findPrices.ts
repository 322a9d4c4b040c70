import type { MenuIndex } from '../buildMenuIndex';
import { findPriceWordAfter } from '../findPriceWord';
import type { MenuPrice } from '../menuItem';
import { CHINESE_AMOUNT_PATTERN, parseChineseAmount } from './parseChineseAmount';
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
// A larger number with no currency is a year or a phone number.
const MAX_UNMARKED_AMOUNT = 1899;
const WORD_CHARACTER = /[a-z\u3400-\u9fff]/;
const LIST_MARKER_AHEAD = /^[.、)] ?[\u3400-\u9fff]/;
const NUMBER_AHEAD = /^[:¥]*\d/;
// Recognisers can read one currency sign twice, first as a digit: 3$42.
const DOUBLED_SIGN = /^\d[$¥]\d/;
const LONE_LETTER_AHEAD = /^[a-z][^a-z]/;
const LONE_LETTER_BEHIND = /(?:^|[^a-z])[a-z]$/;

/** The prices in the normalised `text`, in order. Numbering, quantities and phone numbers are not prices. */
export function findPrices(text: string, menuIndex: MenuIndex): PriceSpan[] {
  const spans: PriceSpan[] = [];
  const { amountPattern } = menuIndex;
  for (let match = amountPattern.exec(text); match; match = amountPattern.exec(text)) {
    const minStart = spans.at(-1)?.end ?? 0;
    const span = match.index >= minStart && readSpan(text, match.index, amountPattern.lastIndex, minStart, menuIndex);
    if (span) {
      spans.push(span);
    }
  }
  return spans;
}

function readSpan(text: string, start: number, end: number, minStart: number, menuIndex: MenuIndex): PriceSpan | null {
  const prefix = readPricePrefix(text, start, minStart, menuIndex);
  const suffix = readPriceSuffix(text, end, prefix.portion === null, menuIndex);
  if (findPriceWordAfter(text, start, ['market'], menuIndex)) {
    // 限时价 and 午市价 label the number after them.
    return NUMBER_AHEAD.test(text.slice(end, end + 3))
      ? null
      : { start, end: suffix.end, prices: [{ kind: 'market' }] };
  }
  if (prefix.isCount || DOUBLED_SIGN.test(text.slice(start, start + 3))) {
    return { start: prefix.start, end: suffix.end, prices: [] };
  }
  const amountText = text.slice(start, end);
  const isChineseAmount = CHINESE_AMOUNT_PATTERN.test(amountText);
  const amounts = isChineseAmount
    ? [parseChineseAmount(amountText)]
    : amountText.replace(THOUSANDS_SEPARATOR, '').replace(',', '.').split(AMOUNT_SEPARATOR);
  const portion = prefix.portion ?? suffix.portion;
  const isPrice =
    isChineseAmount ||
    prefix.hasCurrency ||
    suffix.isMarked ||
    (amounts.every(amount => Number(amount) > 0 && Number(amount) <= MAX_UNMARKED_AMOUNT) &&
      !isPartOfName(text, start, end, menuIndex) &&
      (portion !== null || !isNumbering(text.slice(Math.max(minStart, start - 80), start), text.slice(end, end + 4))));
  return isPrice && amounts.every(amount => AMOUNT.test(amount))
    ? {
        start: prefix.start,
        end: suffix.end,
        prices: amounts.map(amount => ({ kind: 'fixed', amount, portion, unit: suffix.unit ?? prefix.unit })),
      }
    : null;
}

/** A grade, a quantity or a brand: M9和牛, 10串, (4), 7喜. */
function isPartOfName(text: string, start: number, end: number, menuIndex: MenuIndex): boolean {
  const textAfter = text.slice(end, end + 2);
  const isGrade =
    LONE_LETTER_AHEAD.test(textAfter) ||
    (LONE_LETTER_BEHIND.test(text.substring(start - 2, start)) && WORD_CHARACTER.test(textAfter));
  const unit = findPriceWordAfter(text, end, ['unit', 'measure'], menuIndex);
  // In 宫保鸡丁38锅包肉42, 锅 starts the next name.
  const startsName = unit?.zh.length === 1 && menuIndex.maxNameLengthByPrefix.has(textAfter);
  const isBrand = [text.substring(start - 2, end), text.slice(start, end + 1), text.slice(start, end + 2)].some(name =>
    menuIndex.dishesByName.has(name),
  );
  return isGrade || isBrand || textAfter.startsWith(')') || (unit !== undefined && !startsName);
}

/** The number of the name after it: 2.花生米, 102传统铜锅. */
function isNumbering(textBefore: string, textAfter: string): boolean {
  // A lone character after a number is more often a misread 元 than a name.
  const precedesName = textAfter.length > 1 && WORD_CHARACTER.test(textAfter) && !/\d/.test(textAfter);
  return LIST_MARKER_AHEAD.test(textAfter) || (precedesName && !WORD_CHARACTER.test(textBefore));
}
