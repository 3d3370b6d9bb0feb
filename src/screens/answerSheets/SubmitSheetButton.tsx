import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useSubmitAnswerSheet } from '../../hooks/queries/useAnswerSheets';
import { hasFailedUpload, type CandidateSheet } from '../../services/answerSheets/candidateSheets';

interface SubmitSheetButtonProps {
  entry: CandidateSheet;
  onSubmitted(): void;
}

export default function SubmitSheetButton({
  entry,
  onSubmitted,
}: SubmitSheetButtonProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showMessage, showError } = useSnackbar();
  const { candidate, sheet, uploads, pageCount } = entry;
  const submitMutation = useSubmitAnswerSheet(candidate.examId);

  async function submitSheet(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('answerSheets.submit.title', { count: pageCount, name: candidate.name }),
      message: t('answerSheets.submit.message'),
      confirmLabel: t('answerSheets.submit.confirm'),
    });
    if (!isConfirmed || !sheet) {
      return;
    }
    try {
      await submitMutation.mutateAsync(sheet);
      showMessage(t('answerSheets.submit.done', { name: candidate.name }));
      onSubmitted();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      {hasFailedUpload(entry) && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('answerSheets.submit.blockedByFailure')}
        </AppText>
      )}
      <Button
        label={t('answerSheets.submit.action')}
        isDisabled={pageCount === 0 || uploads.length > 0}
        isLoading={submitMutation.isPending}
        onPress={submitSheet}
      />
    </>
  );
}
