import { z } from 'zod';

/** Counts code points, so that an emoji or a rare Chinese character is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Text that a user types: trimmed, and at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => text.length <= 2 * maxLength && countCharacters(text) <= maxLength, {
      message: `Keep this to ${maxLength} characters or fewer.`,
      abort: true,
    });
}
