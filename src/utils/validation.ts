import { z } from 'zod';
import i18next from '../i18n';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, i18next.t('errors.tooLong', { maxLength }));
}

export function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage);
}

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

/** Catches typing errors early. The server decides which addresses are valid. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, i18next.t('errors.invalidEmail'));
