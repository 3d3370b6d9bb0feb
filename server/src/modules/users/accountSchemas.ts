import { z } from 'zod';
import { codeCredentialsSchema, passwordSchema } from '../auth/authSchemas.js';

export const passwordChangeSchema = z.object({
  newPassword: passwordSchema.min(8, 'Use at least 8 characters.'),
  currentPassword: passwordSchema.optional(),
  code: codeCredentialsSchema.shape.code
    .optional()
    .meta({ description: 'A code from `POST /auth/code`, instead of `currentPassword`.' }),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordStatusSchema = z
  .object({
    isVerificationRequired: z.boolean().meta({
      description: 'True when a password change needs `currentPassword` or `code`.',
    }),
  })
  .meta({ id: 'PasswordStatus' });
export type PasswordStatus = z.infer<typeof passwordStatusSchema>;
