import { z } from 'zod';
import { useCurrentUser, useUpdateDisplayName } from '../../hooks/queries/useCurrentUser';
import { useForm, type Form } from '../../hooks/useForm';
import i18next from '../../i18n';
import { createNameSchema } from '../../utils/validation';

const profileSchema = z.object({
  displayName: createNameSchema(i18next.t('auth.profile.nameRequired')),
});

export type ProfileForm = Form<z.input<typeof profileSchema>>;

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const nameUpdate = useUpdateDisplayName();
  return useForm({
    initialValues: { displayName: useCurrentUser().displayName },
    schema: profileSchema,
    async onSubmit({ displayName }) {
      await nameUpdate.mutateAsync(displayName);
      onSaved?.();
    },
  });
}
