import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import Button from '../../components/Button';
import FormLayout from '../../components/FormLayout';
import PasswordField from '../../components/PasswordField';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import TextField from '../../components/TextField';
import { useChangePassword } from '../../hooks/queries/useAccount';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import { useSendSignInCode } from '../../hooks/queries/useSignIn';
import { useForm } from '../../hooks/useForm';
import { CODE_LENGTH } from '../auth/CodeInput';
import ResendCodeButton from '../auth/ResendCodeButton';
import { PASSWORD_SCHEMAS } from './passwordSchemas';

interface PasswordFormProps {
  title: string;
  isVerificationRequired: boolean;
}

export default function PasswordForm({
  title,
  isVerificationRequired,
}: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage, showError } = useSnackbar();
  const { email } = useCurrentUser();
  const passwordChange = useChangePassword();
  const codeRequest = useSendSignInCode();
  const newPasswordRef = useRef<TextInput>(null);
  const chosenMethod = codeRequest.isSuccess ? 'code' : 'password';
  const method = isVerificationRequired ? chosenMethod : 'none';
  const form = useForm({
    initialValues: { currentPassword: '', code: '', newPassword: '' },
    schema: PASSWORD_SCHEMAS[method],
    async onSubmit(body) {
      await passwordChange.mutateAsync(body);
      showMessage(t('settings.password.success'));
      navigation.goBack();
    },
  });
  const firstFieldProps = {
    autoFocus: true,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => newPasswordRef.current?.focus(),
  } as const;

  return (
    <FormLayout form={form} title={title} submitLabel={t('settings.password.submit')}>
      {method === 'password' && (
        <>
          <PasswordField
            {...form.getTextProps('currentPassword')}
            {...firstFieldProps}
            label={t('settings.password.current')}
            autoComplete="current-password"
          />
          <Button
            label={t('settings.password.forgot')}
            variant="secondary"
            icon={Mail}
            isCompact
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate(email, { onError: showError })}
          />
        </>
      )}
      {method === 'code' && (
        <>
          <TextField
            {...form.getTextProps('code')}
            {...firstFieldProps}
            label={t('auth.verify.code')}
            hint={t('settings.password.codeSent', { email })}
            keyboardType="number-pad"
            autoComplete="one-time-code"
            maxLength={CODE_LENGTH}
          />
          <ResendCodeButton email={email} onResent={() => form.updateValues({ code: '' })} />
        </>
      )}
      <PasswordField
        {...form.getTextProps('newPassword')}
        ref={newPasswordRef}
        label={t('settings.password.new')}
        hint={t('settings.password.hint')}
        autoFocus={method === 'none'}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormLayout>
  );
}
