import { z } from 'zod';

export const dictionarySchema = z.object({
  ingredients: z.array(z.object({ id: z.string(), en: z.string() })),
});

export type Dictionary = z.infer<typeof dictionarySchema>;
