import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
const MAX_NOTES_LENGTH = 5000;
const MAX_EMAIL_LENGTH = 254;

/** Lowercased, so that ids compare equal to those that PostgreSQL returns. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** An id in a response. It comes from the database, so its format is not checked again. */
export const responseIdSchema = z.string().meta({ format: 'uuid' });

/** A `Date` in a response, serialized as an ISO 8601 timestamp. */
export const responseTimestampSchema = z.date().meta({ format: 'date-time' });

/** An ISO 8601 timestamp in a request, parsed to a `Date`. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(text => text >= '1970' && text < '2200', 'Choose a date between 1970 and 2199.')
  .transform(text => new Date(text));

/** Trimmed text without NUL or unpaired surrogates, which PostgreSQL cannot store. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
    .refine(
      text => !/[\0\p{Surrogate}]/u.test(text),
      "This text has a character that can't be saved.",
    );
}

/** A required single line, such as a name or title. */
export function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH)
    .min(1, emptyMessage)
    .refine(text => !/\p{Control}/u.test(text), 'Use one line of plain text.');
}

export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
export const searchSchema = createTextSchema(MAX_NAME_LENGTH);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, `An email address has at most ${MAX_EMAIL_LENGTH} characters.`)
  // The HTML standard's pattern also accepts a domain without a dot.
  .refine(
    text => z.regexes.html5Email.test(text) && /@.+\.[^.]{2,}$/.test(text),
    'Enter a valid email address.',
  );

export const noContentSchema = z.void();

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'Error' });
