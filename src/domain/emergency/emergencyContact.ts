import { z } from 'zod';
import { phoneFieldSchema } from '../phone/phoneFieldSchema';
import { toStoredPhoneAndNotes } from '../phone/toStoredPhoneAndNotes';
import { createTextSchema } from '../text/createTextSchema';

export const CONTACT_KINDS = ['embassy', 'hotel', 'insurance', 'other'] as const;

export const contactFormSchema = z
  .object({
    kind: z.enum(CONTACT_KINDS),
    name: createTextSchema(100).min(1, 'Add a name.'),
    phone: phoneFieldSchema.min(1, 'Add a phone number.'),
    notes: createTextSchema(1000),
  })
  .transform(fields => ({ ...fields, ...toStoredPhoneAndNotes(fields) }));

export type EmergencyContact = z.infer<typeof contactFormSchema> & { id: string };
export type ContactKind = EmergencyContact['kind'];
