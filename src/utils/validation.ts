import { z } from 'zod';
import i18next from '../i18n';

export const MAX_NAME_LENGTH = 200;
const MAX_NOTES_LENGTH = 5000;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, i18next.t('errors.tooLong', { maxLength }));
}

export function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage);
}

/** Parses the text of a number field into an integer from 1 to `max`. */
export function createPositiveIntegerSchema(
  max: number,
  message: string,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine(value => value >= 1 && value <= max, message);
}

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

/** Catches typing errors early. The server decides which addresses are valid. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, i18next.t('errors.invalidEmail'));
