import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '../../services/api/RequestError';
import Button from '../Button';
import EmptyState from '../EmptyState';

interface QueryErrorProps {
  error: Error;
  onRetry(): void;
}

export default function QueryError({ error, onRetry }: QueryErrorProps): ReactElement {
  const { t } = useTranslation();
  const content = hasErrorCode(error, 'offline')
    ? { icon: CloudOff, title: t('errors.offline'), message: t('common.offlineHint') }
    : { icon: TriangleAlert, title: t('common.loadFailed'), message: getErrorMessage(error) };

  return (
    <EmptyState {...content}>
      <Button label={t('common.tryAgain')} variant="secondary" isCompact onPress={onRetry} />
    </EmptyState>
  );
}
