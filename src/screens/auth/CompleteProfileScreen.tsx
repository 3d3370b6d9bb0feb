import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Illustration from '../../components/Illustration';
import Notice from '../../components/Notice';
import { useSessionManager } from '../../services/RuntimeProvider';
import AuthLayout from './AuthLayout';
import DisplayNameField from './DisplayNameField';
import { useProfileForm } from './useProfileForm';

export default function CompleteProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSessionManager();
  const form = useProfileForm();

  return (
    <AuthLayout>
      <Illustration icon={UserRound} />
      <Column gap="sm">
        <AppText role="heading" variant="title" isCentered>
          {t('auth.profile.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('auth.profile.message')}
        </AppText>
      </Column>
      <DisplayNameField form={form} />
      {form.error ? <Notice tone="danger" message={form.error} /> : null}
      <Button
        label={t('common.continue')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button label={t('common.signOut')} variant="text" onPress={signOut} />
    </AuthLayout>
  );
}
