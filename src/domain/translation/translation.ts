import { z } from 'zod';
import { createTextSchema } from '../text/createTextSchema';

export const MAX_TRANSLATION_LENGTH = 200;

export const translationRequestSchema = z.object({ text: createTextSchema(MAX_TRANSLATION_LENGTH).min(1) });

export const translationResponseSchema = z.object({ translation: z.string().trim().min(1) });
