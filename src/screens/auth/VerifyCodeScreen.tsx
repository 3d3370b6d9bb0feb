import MailOpen from 'lucide-react-native/icons/mail-open';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import FieldError from '../../components/FieldError';
import Illustration from '../../components/Illustration';
import { useSignInWithCode } from '../../hooks/queries/useSignIn';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage, isConnectionError } from '../../services/api/RequestError';
import AuthLayout from './AuthLayout';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import ResendCodeButton from './ResendCodeButton';

export default function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const codeSignIn = useSignInWithCode();
  const codeInputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');

  function submitCode(enteredCode: string): void {
    codeSignIn.mutate({ email, code: enteredCode });
  }

  function clearCode(): void {
    codeInputRef.current?.clear();
    setCode('');
    codeSignIn.reset();
  }

  return (
    <AuthLayout>
      <Illustration icon={MailOpen} />
      <Column gap="sm">
        <AppText role="heading" variant="title" isCentered>
          {t('auth.verify.title')}
        </AppText>
        <Column>
          <AppText color="textSecondary" isCentered>
            {t('auth.verify.message')}
          </AppText>
          <AppText variant="bodyStrong" isCentered>
            {email}
          </AppText>
        </Column>
      </Column>
      <CodeInput ref={codeInputRef} onChange={setCode} onFilled={submitCode} />
      {codeSignIn.error && <FieldError message={getErrorMessage(codeSignIn.error)} />}
      <Button
        label={t(isConnectionError(codeSignIn.error) ? 'common.tryAgain' : 'common.continue')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={codeSignIn.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton email={email} onResent={clearCode} />
    </AuthLayout>
  );
}
