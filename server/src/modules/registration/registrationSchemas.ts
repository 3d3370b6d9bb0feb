import { z } from 'zod';
import { createNameSchema } from '../../http/schemas.js';
import { idDocumentTypeSchema } from '../candidates/candidateSchemas.js';

export const registrationSchema = z.object({
  name: createNameSchema('Enter the full name.'),
  idDocType: idDocumentTypeSchema,
  idDocLast4: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      text => /^[\p{Letter}\p{Number}]{4}$/u.test(text),
      'Enter only the last 4 letters or digits.',
    ),
});
export type Registration = z.infer<typeof registrationSchema>;

export const staffRegistrationSchema = registrationSchema.partial({ name: true });
export type StaffRegistration = z.infer<typeof staffRegistrationSchema>;

// A page reports invalid input as HTML, so its route accepts any value and the handler validates it.
const unvalidatedTextSchema = z.string().catch('');

export const registrationFormSchema = z.object({
  name: unvalidatedTextSchema,
  idDocType: unvalidatedTextSchema,
  idDocLast4: unvalidatedTextSchema,
});
export type RegistrationFormValues = z.infer<typeof registrationFormSchema>;

export const codeParamsSchema = z.object({ code: z.string() });
export const codeQuerySchema = z.object({ code: z.string().optional().catch('') });
