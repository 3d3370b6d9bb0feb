import Mail from 'lucide-react-native/icons/mail';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmailField from '../../components/EmailField';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import { useSendSignInCode, useSignInWithPassword } from '../../hooks/queries/useSignIn';
import { useForm } from '../../hooks/useForm';
import i18next from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage, hasErrorCode, isConnectionError } from '../../services/api/RequestError';
import { useSessionStore } from '../../store/sessionStore';
import { emailSchema } from '../../utils/validation';
import AuthLayout from './AuthLayout';

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, i18next.t('auth.passwordRequired')),
});

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const hasSessionExpired = useSessionStore(state => state.hasExpired);
  const passwordSignIn = useSignInWithPassword();
  const codeRequest = useSendSignInCode();
  const passwordRef = useRef<TextInput>(null);
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: credentialsSchema,
    onSubmit: passwordSignIn.mutateAsync,
  });

  const parsedEmail = emailSchema.safeParse(form.values.email);
  const emailProps = form.getTextProps('email');
  const passwordProps = form.getTextProps('password');
  const isPasswordWrong = hasErrorCode(passwordSignIn.error, 'invalid_credentials');
  // Only the errors of the method that was tried last are shown.
  const errors = isCodeRequested
    ? {
        email: parsedEmail.error?.issues[0]?.message,
        request: codeRequest.error && getErrorMessage(codeRequest.error),
      }
    : {
        email: emailProps.error,
        password: passwordProps.error ?? (isPasswordWrong ? form.error : undefined),
        request: !isPasswordWrong && form.error,
      };

  function submitPassword(): void {
    setIsCodeRequested(false);
    void form.submitForm();
  }

  function requestCode(): void {
    setIsCodeRequested(true);
    const email = parsedEmail.data;
    if (email) {
      codeRequest.mutate(email, { onSuccess: () => navigation.navigate('VerifyCode', { email }) });
    }
  }

  return (
    <AuthLayout>
      <Column align="center" gap="sm">
        <Logo />
        <AppText role="heading" variant="display">
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('auth.tagline')}
        </AppText>
      </Column>
      {hasSessionExpired && <Notice message={t('auth.sessionExpired')} />}
      <EmailField
        {...emailProps}
        label={t('auth.email')}
        error={errors.email}
        autoComplete="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...passwordProps}
        ref={passwordRef}
        label={t('auth.password')}
        error={errors.password}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitPassword}
      />
      {errors.request ? <Notice tone="danger" message={errors.request} /> : null}
      <Button
        label={t(
          form.error && isConnectionError(passwordSignIn.error) ? 'common.tryAgain' : 'auth.signIn',
        )}
        isLoading={form.isSubmitting}
        onPress={submitPassword}
      />
      <Button
        label={t('auth.sendCode')}
        icon={Mail}
        variant="secondary"
        isLoading={codeRequest.isPending}
        onPress={requestCode}
      />
      <AppText variant="small" color="textSecondary" isCentered>
        {t('auth.codeHint')}
      </AppText>
    </AuthLayout>
  );
}
