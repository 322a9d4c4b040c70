import { z } from 'zod';
import { ANSWER_SET_IDS } from './answerSets';

export const PHRASE_CATEGORIES = [
  'taxi',
  'hotel',
  'food',
  'medical',
  'emergency',
  'payment',
  'train',
  'airport',
] as const;

export type PhraseCategory = (typeof PHRASE_CATEGORIES)[number];

export const phraseSchema = z.object({
  id: z.string().min(1),
  category: z.enum(PHRASE_CATEGORIES),
  zh: z.string().min(1),
  pinyin: z.string().min(1),
  en: z.string().min(1),
  /** Set for a yes/no question only. */
  answerSetId: z.enum(ANSWER_SET_IDS).nullable(),
});

export type Phrase = z.infer<typeof phraseSchema>;
