import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/TextField';
import type { ProfileForm } from './useProfileForm';

interface DisplayNameFieldProps {
  form: ProfileForm;
}

export default function DisplayNameField({ form }: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...form.getTextProps('displayName')}
      label={t('auth.profile.name')}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
    />
  );
}
