import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useSendSignInCode } from '../../hooks/queries/useSignIn';
import { useServerTime } from '../../hooks/useServerTime';
import { getServerTime } from '../../store/clockStore';
import moment from '../../utils/moment';

// One second more than the server's delay, because `useServerTime` rounds up.
const RESEND_DELAY_MS = 61_000;

interface ResendCodeButtonProps {
  email: string;
  onResent(): void;
}

export default function ResendCodeButton({ email, onResent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showMessage, showError } = useSnackbar();
  const codeRequest = useSendSignInCode();
  const [sentAtMs, setSentAtMs] = useState(getServerTime);
  const remainingMs = useServerTime(nowMs => Math.max(0, sentAtMs + RESEND_DELAY_MS - nowMs));

  function handleResent(): void {
    setSentAtMs(getServerTime());
    showMessage(t('auth.verify.resent'));
    onResent();
  }

  if (remainingMs > 0) {
    return (
      <AppText variant="small" color="textSecondary" isCentered>
        {t('auth.verify.resendIn', { time: moment.utc(remainingMs).format('m:ss') })}
      </AppText>
    );
  }
  return (
    <Button
      label={t('auth.verify.resend')}
      variant="text"
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate(email, { onSuccess: handleResent, onError: showError })}
    />
  );
}
