import { z } from 'zod';
import { createTextSchema } from '../text/createTextSchema';
import { PHRASE_CATEGORIES } from './phrase';

export const MAX_CARD_LENGTH = 200;

export const ownCardFormSchema = z.object({
  zh: createTextSchema(MAX_CARD_LENGTH).min(1, 'Add the Chinese text.'),
  en: createTextSchema(500),
  category: z.enum(PHRASE_CATEGORIES),
});

export type OwnCard = z.infer<typeof ownCardFormSchema> & { id: string };
