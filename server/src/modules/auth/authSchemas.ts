import { z } from 'zod';
import { emailSchema } from '../../http/schemas.js';

export const passwordSchema = z.string().max(128, 'A password has at most 128 characters.');

export const passwordCredentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type PasswordCredentials = z.infer<typeof passwordCredentialsSchema>;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeCredentialsSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits from the email.'),
});
export type CodeCredentials = z.infer<typeof codeCredentialsSchema>;

export const sessionTokenSchema = z.object({ token: z.string() }).meta({ id: 'SessionToken' });
export type SessionToken = z.infer<typeof sessionTokenSchema>;
