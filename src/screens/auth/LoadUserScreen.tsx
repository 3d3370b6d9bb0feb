import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListSkeleton from '../../components/ListSkeleton';
import QueryError from '../../components/QueryError';
import { useCurrentUserQuery } from '../../hooks/queries/useCurrentUser';
import { useSessionManager } from '../../services/RuntimeProvider';
import AuthLayout from './AuthLayout';

/** Shown when a session has been restored but the cache no longer holds its user. */
export default function LoadUserScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSessionManager();
  const { error, refetch } = useCurrentUserQuery();

  return (
    <AuthLayout>
      {error ? <QueryError error={error} onRetry={refetch} /> : <ListSkeleton variant="cards" />}
      {error && <Button label={t('common.signOut')} variant="text" onPress={signOut} />}
    </AuthLayout>
  );
}
