import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/FormField';
import FormLayout from '../../components/FormLayout';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import TextField from '../../components/TextField';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import DisplayNameField from '../auth/DisplayNameField';
import { useProfileForm } from '../auth/useProfileForm';

export default function ProfileFormScreen({
  navigation,
}: ScreenProps<'ProfileForm'>): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { email } = useCurrentUser();
  const form = useProfileForm(() => {
    showMessage(t('settings.profile.success'));
    navigation.goBack();
  });

  return (
    <FormLayout form={form} title={t('settings.profile.title')} submitLabel={t('common.save')}>
      <FormField hint={t('auth.profile.message')}>
        <DisplayNameField form={form} />
      </FormField>
      <TextField
        label={t('auth.email')}
        hint={t('settings.profile.emailHint')}
        value={email}
        readOnly
      />
    </FormLayout>
  );
}
