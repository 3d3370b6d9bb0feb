import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormBoundary from '../../components/FormBoundary';
import { usePasswordStatus } from '../../hooks/queries/useAccount';
import { useCurrentUser } from '../../hooks/queries/useCurrentUser';
import PasswordForm from './PasswordForm';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasPassword } = useCurrentUser();
  const statusQuery = usePasswordStatus();
  const title = t(`settings.password.${hasPassword ? 'change' : 'set'}.title`);

  return (
    <FormBoundary title={title} query={statusQuery}>
      {status => (
        <PasswordForm title={title} isVerificationRequired={status.isVerificationRequired} />
      )}
    </FormBoundary>
  );
}
