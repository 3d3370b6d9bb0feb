import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useSubmitAnswerSheet } from '../../hooks/queries/useAnswerSheets';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { hasFailedUpload, type CandidateSheet } from '../../services/answerSheets/candidateSheets';
import type { Schemas } from '../../services/api/types';

interface SubmitSheetButtonProps {
  entry: CandidateSheet;
  onSubmitted(): void;
}

export default function SubmitSheetButton({
  entry,
  onSubmitted,
}: SubmitSheetButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useAsyncAction();
  const { candidate, sheet, uploads, pageCount } = entry;
  const submitMutation = useSubmitAnswerSheet(candidate.examId);

  function submitSheet(draftSheet: Schemas['AnswerSheet']): Promise<void> {
    return runAction({
      confirmation: {
        title: t('answerSheets.submit.title', { count: pageCount, name: candidate.name }),
        message: t('answerSheets.submit.message'),
        confirmLabel: t('answerSheets.submit.confirm'),
      },
      execute: () => submitMutation.mutateAsync(draftSheet).then(onSubmitted),
      successMessage: t('answerSheets.submit.done', { name: candidate.name }),
    });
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
        onPress={() => sheet && submitSheet(sheet)}
      />
    </>
  );
}
