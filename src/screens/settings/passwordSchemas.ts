import { z } from 'zod';
import i18next from '../../i18n';
import type { RequestBody } from '../../services/api/types';
import { CODE_LENGTH } from '../auth/CodeInput';

const MIN_PASSWORD_LENGTH = 8;

type VerificationMethod = 'none' | 'password' | 'code';

const newPasswordSchema = z.object({
  newPassword: z.string().min(MIN_PASSWORD_LENGTH, i18next.t('settings.password.tooShort')),
});

export const PASSWORD_SCHEMAS: Record<
  VerificationMethod,
  z.ZodType<RequestBody<'PUT /me/password'>>
> = {
  none: newPasswordSchema,
  password: newPasswordSchema.extend({
    currentPassword: z.string().min(1, i18next.t('settings.password.currentRequired')),
  }),
  code: newPasswordSchema.extend({
    code: z.string().trim().length(CODE_LENGTH, i18next.t('settings.password.codeRequired')),
  }),
};
