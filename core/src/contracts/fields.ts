import { z } from 'zod';

export const idSchema = z.uuid().lowercase();

/** Milliseconds since the Unix epoch. */
export const timeSchema = z.int().min(0).max(Date.UTC(2200, 0));

export const localDateSchema = z.iso.date();

/** Trimmed text that a user typed. Excludes NUL and lone surrogates, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .refine(
      (text) => !/[\0\ud800-\udfff]/u.test(text),
      'Remove the character that can’t be shown.',
    );
}
