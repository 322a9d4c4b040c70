import { createTextSchema } from '../text/createTextSchema';
import { normalizePastedText } from '../text/normalizePastedText';
import { countDigits, MAX_PHONE_DIGITS } from './findPhoneNumbers';
import { parsePhoneField } from './parsePhoneField';

/** Accepts empty text or exactly one number, and keeps it as typed. `toStoredPhoneAndNotes` gives what to store. */
export const phoneFieldSchema = createTextSchema(200).superRefine((text, context) => {
  const message = getErrorMessage(normalizePastedText(text));
  if (message !== null) {
    context.addIssue({ code: 'custom', message });
  }
});

function getErrorMessage(text: string): string | null {
  const numberCount = parsePhoneField(text).length;
  if (text === '' || numberCount === 1) {
    return null;
  }
  if (numberCount > 1) {
    return `There are ${numberCount} numbers here. Choose one.`;
  }
  if (countDigits(text) > MAX_PHONE_DIGITS) {
    return `A phone number has at most ${MAX_PHONE_DIGITS} digits. Put a comma between two numbers.`;
  }
  return /^\+?\d{1,2}$/.test(text)
    ? 'This is too short for a phone number.'
    : 'Enter a phone number in digits, such as +86 10 6512 3456.';
}
