import { parsePhoneField } from './parsePhoneField';

/** Returns the stored form (digits, +, space and -) of each number in `text`, without extensions. */
export function parsePhoneNumbers(text: string): string[] {
  return parsePhoneField(text).map(entry => entry.phone);
}
