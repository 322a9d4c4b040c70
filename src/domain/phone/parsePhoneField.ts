import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { normalizePastedText } from '../text/normalizePastedText';
import { trimPunctuation } from '../text/trimPunctuation';
import { countDigits, findPhoneNumbers, type PhoneMatch } from './findPhoneNumbers';
import { isLocalNumber, parseMainlandNumber } from './parseMainlandNumber';

export interface PhoneEntry {
  /** The stored form: digits, +, space and -. */
  phone: string;
  extension: string | null;
  /** The words typed beside this number, or an empty string. */
  remark: string;
  /** The field's text once this number is chosen: the number, its extension and its remark. */
  fieldText: string;
}

// The lookahead divides "021-63218888 Fax: 021-63219999" before the label, and keeps the label.
const ENTRY_SEPARATOR = /[,;/|、\n]|或者?|\bor\b|(?=(?:\b(?:f|fax|m|mobile)|[传傳]真|手[机機])[ .:]{0,3}$)/i;
const PHONE_LABEL = /^(?:t|tel|telephone|ph|phone(?: number)?|(?:联系)?电话|電話)$/i;

export function parsePhoneField(fieldText: string): PhoneEntry[] {
  const text = normalizePastedText(fieldText);
  const matches = findPhoneNumbers(text);
  const remarks = listRemarks(text, matches);
  const entries: PhoneEntry[] = [];
  for (const [index, match] of matches.entries()) {
    const phone = inheritAreaCode(match.phone, entries.at(-1)?.phone ?? '');
    const { extension } = match;
    const remark = remarks[index] ?? '';
    const numberText = formatPhoneWithExtension({ phone, extension });
    entries.push({ phone, extension, remark, fieldText: remark === '' ? numberText : `${numberText}, ${remark}` });
  }
  return entries;
}

export function formatPhoneWithExtension({ phone, extension }: Pick<PhoneEntry, 'phone' | 'extension'>): string {
  return extension === null ? phone : `${phone} ext. ${extension}`;
}

function inheritAreaCode(phone: string, previousPhone: string): string {
  if (!isLocalNumber(phone)) {
    return phone;
  }
  const mainlandNumber = parseMainlandNumber(previousPhone);
  if (mainlandNumber?.type === 'landline') {
    const { areaCode } = mainlandNumber;
    return previousPhone.startsWith('+') ? `+86 ${areaCode} ${phone}` : `0${areaCode}-${phone}`;
  }
  // Hong Kong and Macao have a country code and no area codes.
  const otherNumber = parsePhoneNumberFromString(previousPhone);
  return otherNumber?.nationalNumber.length === countDigits(phone)
    ? `+${otherNumber.countryCallingCode} ${phone}`
    : phone;
}

/** Words between two numbers are divided at the separator. Without one, they lead if the first number's words do. */
function listRemarks(text: string, matches: readonly PhoneMatch[]): string[] {
  let leadingText = text.slice(0, matches[0]?.start);
  const hasLeadingRemarks = cleanRemark(leadingText) !== '';
  return matches.map((match, index) => {
    const nextMatch = matches[index + 1];
    const gap = text.slice(match.end, nextMatch?.start);
    const separator = nextMatch === undefined ? null : ENTRY_SEPARATOR.exec(gap);
    const splitIndex = separator?.index ?? (nextMatch !== undefined && hasLeadingRemarks ? 0 : gap.length);
    const remark = `${cleanRemark(leadingText)} ${cleanRemark(gap.slice(0, splitIndex))}`.trim();
    leadingText = gap.slice(splitIndex + (separator?.[0].length ?? 0));
    return remark;
  });
}

function cleanRemark(text: string): string {
  const remark = trimPunctuation(text.replace(/[\s()]+/g, ' '));
  return PHONE_LABEL.test(remark) ? '' : remark;
}
