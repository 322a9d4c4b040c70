import { z } from 'zod';

const textSchema = z.string().min(1);

export const cityTipSchema = z.object({
  cityId: textSchema,
  /** Getting in from the airport. */
  arrival: textSchema,
  /** Getting around. */
  transport: textSchema,
  food: textSchema,
  dishIds: z.array(textSchema).min(1),
  writtenOn: z.iso.date(),
});

export type CityTip = z.infer<typeof cityTipSchema>;
