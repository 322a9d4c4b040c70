import { z } from 'zod';

/** One visa-free scheme, and the nationalities that it covers. */
export const visaRuleSchema = z.object({
  kind: z.enum(['visa_free', 'transit']),
  dayCount: z.int().positive(),
  countryCodes: z.array(z.string().length(2)),
  checkedOn: z.iso.date(),
  /** The scheme's last day, or null when none is announced. */
  validUntil: z.iso.date().nullable(),
});

export type VisaRule = z.infer<typeof visaRuleSchema>;
