import { parsePhoneField } from './parsePhoneField';

interface PhoneAndNotes {
  phone: string;
  notes: string;
}

/** Moves the extension and any words from `phone`, which has passed `phoneFieldSchema`, to a new line of `notes`. */
export function toStoredPhoneAndNotes({ phone, notes }: PhoneAndNotes): PhoneAndNotes {
  const [entry] = parsePhoneField(phone);
  if (entry === undefined) {
    return { phone: '', notes };
  }
  const details = [entry.extension === null ? '' : `extension ${entry.extension}`, entry.remark].filter(Boolean);
  const line = `Phone: ${details.join(', ')}`;
  const isLineNeeded = details.length > 0 && !notes.split('\n').includes(line);
  return { phone: entry.phone, notes: isLineNeeded ? `${notes}\n${line}`.trim() : notes };
}
