import { isLocalNumber, parseMainlandNumber } from '../../phone/parseMainlandNumber';
import { formatPhoneWithExtension, parsePhoneField, type PhoneEntry } from '../../phone/parsePhoneField';
import { REFERENCE_LABEL } from './bookingLabels';
import type { Segment } from './splitBookingText';

const REFERENCE_WORDS = new RegExp(
  `${REFERENCE_LABEL}|订单|[单编卡账]号|\\b(?:booking|order|confirmation|member|ref|reference|id)\\b`,
  'i',
);
const AGENCY_WORDS = /客服|携程|美团|飞猪|去哪儿|customer|support|trip\.com|booking\.com|agoda/i;
const CALL_WORDS = /电话|致电|联系|拨?打|前台|\bcall\b/i;
const HONG_KONG_MACAO_OR_TAIWAN = /^(?:\+|00)(?:85[23]|886)/;
const DOTTED_REFERENCE = /\d{4}\.\d{3}\.\d{3}/;
const COMPACT_DATE = /^20\d\d(?:0[1-9]|1[0-2])[0-3]\d$/;

/** Returns text for the phone field. Numbers that are listed together are all kept, for the user to choose from. */
export function findVenuePhone(segments: readonly Segment[], bookingText: string): string | undefined {
  const hasReference = REFERENCE_WORDS.test(bookingText);
  const candidates = segments.filter(({ text }) => /\d{3}/.test(text) && !AGENCY_WORDS.test(text));
  const labelledLists = candidates.filter(({ field }) => field === 'phone').map(listLabelledNumbers);
  const unlabelledLists = candidates
    .filter(({ field }) => field === null)
    .map(segment => listUnlabelledNumbers(segment, hasReference));
  // A booking can list the guest's mobile under the same label as the venue's landline.
  const entries =
    labelledLists.find(list => list.some(({ phone }) => parseMainlandNumber(phone)?.type === 'landline')) ??
    [...labelledLists, ...unlabelledLists].find(list => list.length > 0);
  return entries?.map(formatPhoneWithExtension).join(', ');
}

function listLabelledNumbers({ text }: Segment): PhoneEntry[] {
  return parsePhoneField(text).filter(
    ({ phone }) => isVenueNumber(phone) || (isLocalNumber(phone) && !COMPACT_DATE.test(phone)),
  );
}

/** A booking number can have the digits of a phone number, so bare digits in a booking need a word such as "call". */
function listUnlabelledNumbers({ text }: Segment, hasReference: boolean): PhoneEntry[] {
  if (REFERENCE_WORDS.test(text)) {
    return [];
  }
  const acceptsBareDigits = !hasReference || CALL_WORDS.test(text);
  return parsePhoneField(text).filter(
    ({ phone }) => isVenueNumber(phone) && (acceptsBareDigits || (/\D/.test(phone) && !DOTTED_REFERENCE.test(text))),
  );
}

/** A number from any other country is the guest's or the travel agency's. */
function isVenueNumber(phone: string): boolean {
  return parseMainlandNumber(phone) !== null || HONG_KONG_MACAO_OR_TAIWAN.test(phone);
}
