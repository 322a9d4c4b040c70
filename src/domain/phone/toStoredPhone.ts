import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { parseMainlandNumber } from './parseMainlandNumber';

// North American and Australian sites print their own exit code, which does not work from China.
const FOREIGN_EXIT_CODE = /^(?:0?011|\+00)[ -]?/;

/** Reduces one written number to digits, +, space and -, and keeps the writer's grouping. */
export function toStoredPhone(writtenNumber: string): string {
  const phone = writtenNumber
    .replace(/[ ()./~]+/g, ' ')
    .replace(/ ?-[ -]*/g, '-')
    .replace('+ ', '+')
    .trim();
  const unprefixedPhone = phone.replace(FOREIGN_EXIT_CODE, '');
  const lacksPlus = unprefixedPhone.startsWith('86') && parseMainlandNumber(unprefixedPhone) !== null;
  return removeTrunkPrefix(lacksPlus ? `+${unprefixedPhone}` : phone);
}

/** The 0 of +44 (0)20 must not be dialled, but the 0 of Italy's +39 06 must. */
function removeTrunkPrefix(phone: string): string {
  const parsedNumber = /^(?:\+|00 ?)\d{1,3}[ -]?0/.test(phone)
    ? parsePhoneNumberFromString(phone.replace(/^00/, '+'))
    : undefined;
  if (parsedNumber === undefined || parsedNumber.nationalNumber.startsWith('0')) {
    return phone;
  }
  const prefix = new RegExp(`^((?:\\+|00 ?)${parsedNumber.countryCallingCode}[ -]?)0[ -]?`);
  return phone.replace(prefix, '$1');
}
