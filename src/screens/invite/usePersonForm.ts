import { z } from 'zod';
import { useForm, type Form } from '../../hooks/useForm';
import i18next from '../../i18n';
import { RequestError } from '../../services/api/RequestError';
import type { Schemas } from '../../services/api/types';
import { createNameSchema, emailSchema } from '../../utils/validation';

export type PersonForm = Form<Schemas['Invitee']>;

const inviteeSchema = z.object({
  name: createNameSchema(i18next.t('invite.person.nameRequired')),
  email: emailSchema,
});

/** The API skips a known address without an error. The form shows this one under its field. */
export function createAlreadyInvitedError(): RequestError {
  const message = i18next.t('invite.person.alreadyInvited');
  return new RequestError(409, {
    code: 'already_invited',
    message,
    details: { fieldErrors: { email: message } },
  });
}

export function usePersonForm(
  sendInvitations: (invitees: Schemas['Invitee'][]) => Promise<void>,
): PersonForm {
  return useForm({
    initialValues: { name: '', email: '' },
    schema: inviteeSchema,
    onSubmit: invitee => sendInvitations([invitee]),
  });
}
