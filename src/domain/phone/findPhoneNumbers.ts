import { isValidPhoneNumber } from 'libphonenumber-js/min';
import { isLocalNumber, parseMainlandNumber } from './parseMainlandNumber';
import { toStoredPhone } from './toStoredPhone';

interface Span {
  start: number;
  end: number;
}

/** The span covers the number and its extension. */
export interface PhoneMatch extends Span {
  phone: string;
  extension: string | null;
}

/** The limit of ITU-T E.164. */
export const MAX_PHONE_DIGITS = 15;
const MIN_SUBSCRIBER_DIGITS = 7;
// Characters inspected on either side of a number.
const CONTEXT_LENGTH = 24;

const DIGIT_GROUPS = /(?:\+ ?)?(?:\(\+?\d{1,5}(?:[ -]\d{1,4})?\)(?=[ .-]{0,3}\(?\d)|\d+)/g;
const GROUP_SEPARATOR = /^(?: ?-{0,2} ?|\.)$/;
// A slash usually separates two numbers, but in 089/62424245 it follows an area code.
const AREA_CODE = /^(?:(?:\+ ?|00)\d{1,3}[ .-]?(?:\(0\) ?)?|0)[1-9]\d{0,4}$/;
const SLASH_AND_SUBSCRIBER = /^ ?[/~] ?[1-9](?:[ .-]?\d){4}/;
const SHORT_CODE = /^(?:11[0249]|12[02]|999|911|000|1[02]\d{3}|9[56]\d{3,4})$/;
const DATE_OR_HOURS =
  /^(?:(?:19|20)\d\d[.-]\d\d?[.-]\d\d?|\d\d?[.-]\d\d?[.-](?:19|20)\d\d|\d\d?\.\d\d ?- ?\d\d?\.\d\d)$/;
const NAMED_EXTENSION =
  /^[ ,;(-]{0,3}(?:(?:[转轉]?分[机機]号?|[转轉]|ext(?:ension|n)?|x|#)[ .:=]{0,3}(\d{1,6})(?!\d)\)?|[转轉](?![\u3400-\u9fff]))/i;
const HYPHEN_EXTENSION = /^-(\d{1,6})(?![\d:]|-\d)/;
const ROOM_OR_PRICE_PREFIX = /(?:room|房间|房号|[¥$£€]) ?$/i;
const NON_PHONE_PREFIX = new RegExp(`[a-z*]$|${ROOM_OR_PRICE_PREFIX.source}`, 'i');
const NON_PHONE_SUFFIX = /^(?:-?[a-z]|[ -]?\*| ?[室房号元米])/i;

/** Finds the numbers in `text`, which must come from `normalizePastedText`. */
export function findPhoneNumbers(text: string): PhoneMatch[] {
  const runs = listDigitRuns(text);
  const matches: PhoneMatch[] = [];
  let consumedEnd = 0;
  for (const run of runs) {
    for (const [groupIndex, { start }] of run.entries()) {
      if (start < consumedEnd) {
        continue;
      }
      const knownMatch = matchKnownFormat(text, run, groupIndex);
      if (knownMatch === null && ROOM_OR_PRICE_PREFIX.test(getPrecedingText(text, start))) {
        continue;
      }
      const match =
        knownMatch ??
        matchOtherFormat(text, { start, end: run.at(-1)?.end ?? start }, runs.length === 1 && groupIndex === 0);
      if (match === null) {
        break;
      }
      matches.push(match);
      consumedEnd = match.end;
    }
  }
  return matches;
}

/** A run is a sequence of digit groups with only a number's own punctuation between. It can hold several numbers. */
function listDigitRuns(text: string): Span[][] {
  const runs: Span[][] = [];
  let previousEnd = 0;
  for (const match of text.matchAll(DIGIT_GROUPS)) {
    const group = { start: match.index, end: match.index + match[0].length };
    const run = runs.at(-1);
    const isContinuation =
      GROUP_SEPARATOR.test(text.slice(previousEnd, group.start)) ||
      (SLASH_AND_SUBSCRIBER.test(getFollowingText(text, previousEnd)) &&
        AREA_CODE.test(text.slice(run?.[0]?.start, previousEnd)));
    if (run !== undefined && !match[0].includes('+') && isContinuation) {
      run.push(group);
    } else {
      runs.push([group]);
    }
    previousEnd = group.end;
  }
  return runs;
}

function matchKnownFormat(text: string, run: readonly Span[], groupIndex: number): PhoneMatch | null {
  const candidate = findLongestNumber(text, run, groupIndex);
  if (candidate === null) {
    return null;
  }
  const match = createMatch(text, candidate);
  if (SHORT_CODE.test(match.phone) && isPartOfOtherText(text, match)) {
    return null;
  }
  // A short code or a grouped local number can also be the start of a longer foreign number.
  const isAmbiguous = SHORT_CODE.test(match.phone) || (isLocalNumber(match.phone) && /\D/.test(match.phone));
  const isComplete =
    !isAmbiguous ||
    match.extension !== null ||
    candidate.nextGroupIndex === run.length ||
    findLongestNumber(text, run, candidate.nextGroupIndex) !== null;
  return isComplete ? match : null;
}

function findLongestNumber(
  text: string,
  run: readonly Span[],
  groupIndex: number,
): (Span & { nextGroupIndex: number }) | null {
  const groups = run.slice(groupIndex, groupIndex + MAX_PHONE_DIGITS);
  const start = groups[0]?.start ?? 0;
  let longestNumber = null;
  for (const [offset, group] of groups.entries()) {
    const phone = toStoredPhone(text.slice(start, group.end));
    if (countDigits(phone) > MAX_PHONE_DIGITS) {
      break;
    }
    if (hasKnownFormat(phone)) {
      longestNumber = { start, end: group.end, nextGroupIndex: groupIndex + offset + 1 };
      // In 0773-8822222-8 the last digit is an extension, although other cities have eight-digit numbers.
      if (group.end - group.start >= MIN_SUBSCRIBER_DIGITS && parseMainlandNumber(phone) !== null) {
        break;
      }
    }
  }
  return longestNumber;
}

function hasKnownFormat(phone: string): boolean {
  if (/^(?:\+|00)(?!86|0)/.test(phone)) {
    return countDigits(phone) >= MIN_SUBSCRIBER_DIGITS && isValidPhoneNumber(phone.replace(/^00/, '+'));
  }
  return parseMainlandNumber(phone) !== null || isLocalNumber(phone) || SHORT_CODE.test(phone);
}

/** A foreign number in its national format cannot be validated, because its country is unknown. */
function matchOtherFormat(text: string, span: Span, isOnlyRun: boolean): PhoneMatch | null {
  const match = createMatch(text, span);
  const digitCount = countDigits(match.phone);
  const minDigitCount = isOnlyRun && !match.phone.startsWith('+') ? 3 : MIN_SUBSCRIBER_DIGITS;
  const isPhone =
    digitCount >= minDigitCount &&
    digitCount <= MAX_PHONE_DIGITS &&
    !DATE_OR_HOURS.test(text.slice(span.start, span.end)) &&
    !isPartOfOtherText(text, match);
  return isPhone ? match : null;
}

function createMatch(text: string, { start, end }: Span): PhoneMatch {
  const phone = toStoredPhone(text.slice(start, end));
  const suffix = getFollowingText(text, end);
  const extensionMatch =
    NAMED_EXTENSION.exec(suffix) ?? (SHORT_CODE.test(phone) ? null : HYPHEN_EXTENSION.exec(suffix));
  return { phone, extension: extensionMatch?.[1] ?? null, start, end: end + (extensionMatch?.[0].length ?? 0) };
}

function isPartOfOtherText(text: string, { start, end }: Span): boolean {
  return NON_PHONE_PREFIX.test(getPrecedingText(text, start)) || NON_PHONE_SUFFIX.test(getFollowingText(text, end));
}

function getPrecedingText(text: string, index: number): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

function getFollowingText(text: string, index: number): string {
  return text.slice(index, index + CONTEXT_LENGTH);
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}
