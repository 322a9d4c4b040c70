export type MainlandNumber = { type: 'landline'; areaCode: string } | { type: 'mobile' | 'service' };

const COUNTRY_CODE = /^(?:\+|00)?860?(?=\d{10})/;
const LANDLINE = /^(?:(10|2\d)\d{8}|([3-9]\d\d)\d{7,8})$/;

/**
 * Recognises a whole mainland number. libphonenumber makes the trunk prefix 0 optional, so it
 * reads the US number 202 555 0143 as a Guangzhou landline; this requires 0 or the country code.
 */
export function parseMainlandNumber(phone: string): MainlandNumber | null {
  const digits = phone.replace(/[^\d+]/g, '');
  const nationalNumber = digits.replace(COUNTRY_CODE.test(digits) ? COUNTRY_CODE : /^0/, '');
  if (/^1[3-9]\d{9}$/.test(nationalNumber)) {
    return { type: 'mobile' };
  }
  if (/^[48]00\d{7}$/.test(nationalNumber)) {
    return { type: 'service' };
  }
  const match = nationalNumber === digits ? null : LANDLINE.exec(nationalNumber);
  const areaCode = match?.[1] ?? match?.[2];
  return areaCode === undefined ? null : { type: 'landline', areaCode };
}

/** A landline written without its area code. */
export function isLocalNumber(phone: string): boolean {
  return /^[2-9]\d{2,3}[ -]?\d{4}$/.test(phone);
}
