import Big from 'big.js';
import { normalizePastedText } from '../text/normalizePastedText';

/** Amounts are plain decimal strings, such as "1234.5". `candidates` is in descending order. */
export type ParsedAmount =
  | { kind: 'amount'; amount: string }
  | { kind: 'empty' }
  | { kind: 'ambiguous'; candidates: string[] }
  | { kind: 'invalid'; message: string };

const MAX_TEXT_LENGTH = 40;
const MAX_INTEGER_DIGIT_COUNT = 12;
const TOO_LONG: ParsedAmount = { kind: 'invalid', message: `Keep this to ${MAX_INTEGER_DIGIT_COUNT} digits or fewer.` };

/** Any other word makes the text invalid: "5k" and "3万" are not 5 and 3. */
const CURRENCY_PATTERNS = [
  /(^[A-Za-z]{1,3}|[A-Z]{2})?\p{Sc}([A-Z]{2}$)?/gu, // "€", "US$", "$US"
  /rmb|cny|usd|gbp|euros?|eur|yuan|kuai|dollars?|pounds?|人民币|块钱?|元/gi,
  /^[A-Z]{3}|[A-Z]{3}$/g,
];
/** Empty, plain, in groups of three, or in the Indian groups of "1,23,456". */
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}([,. '’])\d{3}(\2\d{3})*|[1-9]\d?(,\d{2})+,\d{3})$/;

/** Reads `text` with a decimal point and with a decimal comma. It is ambiguous when both are valid and differ. */
export function parseAmount(text: string): ParsedAmount {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    return TOO_LONG;
  }
  const numberText = trimCurrency(normalizeDigits(text));
  if (/^[.,]?$/.test(numberText)) {
    return { kind: 'empty' };
  }
  const values = ['.', ',']
    .flatMap(decimalSeparator => parseNumber(numberText, decimalSeparator) ?? [])
    .sort((first, second) => second.cmp(first));
  if (values.some(value => value.gte(10 ** MAX_INTEGER_DIGIT_COUNT))) {
    return TOO_LONG;
  }
  const candidates = [...new Set(values.map(value => value.toFixed()))];
  const [amount] = candidates;
  if (amount === undefined) {
    const isNegative = /^[-−]/.test(numberText);
    return { kind: 'invalid', message: isNegative ? 'Leave out the minus sign.' : 'Enter one number, such as 7.50.' };
  }
  return candidates.length > 1 ? { kind: 'ambiguous', candidates } : { kind: 'amount', amount };
}

/** Converts the digits and separators of Chinese, Arabic and Persian keyboards to ASCII. */
function normalizeDigits(text: string): string {
  return normalizePastedText(text)
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[。\u066b]/g, '.');
}

/** A currency between digits stays as "¤", so that the two prices of "¥38 ¥120" never merge into one number. */
function trimCurrency(text: string): string {
  const markedText = CURRENCY_PATTERNS.reduce((result, pattern) => result.replace(pattern, '¤'), text);
  return markedText.replace(/^[¤\s]+|[¤\s]+$/g, '');
}

function parseNumber(text: string, decimalSeparator: string): Big | null {
  const [integerPart = '', fractionPart = '', ...extraParts] = text.split(decimalSeparator);
  const isValid = extraParts.length === 0 && INTEGER_PART.test(integerPart) && /^\d*$/.test(fractionPart);
  return isValid ? new Big(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`) : null;
}
