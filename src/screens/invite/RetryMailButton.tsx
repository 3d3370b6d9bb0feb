import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useRetryFailedMail } from '../../hooks/queries/useCandidateMail';
import type { Schemas } from '../../services/api/types';

interface RetryMailButtonProps {
  examId: string;
  /** Without it, the button retries all of the exam's failed mail. */
  candidate?: Schemas['Candidate'];
}

export default function RetryMailButton({ examId, candidate }: RetryMailButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const retry = useRetryFailedMail(examId);

  return (
    <Button
      variant="secondary"
      isCompact
      label={candidate ? t('common.retry') : t('invite.delivery.retryAll')}
      accessibilityLabel={candidate && t('invite.delivery.retryFor', { name: candidate.name })}
      isLoading={retry.isPending}
      onPress={() =>
        retry.mutateAsync({ candidateIds: candidate && [candidate.id] }).catch(showError)
      }
    />
  );
}
