import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useCancelExam } from '../../hooks/queries/useExams';
import type { Schemas } from '../../services/api/types';
import { formatFullDate } from '../../utils/time';

interface ExamCancellation {
  isPending: boolean;
  /** Asks for confirmation, then cancels the exam. */
  requestCancellation(): Promise<void>;
}

export function useExamCancellation(
  exam: Schemas['Exam'],
  onCancelled?: () => void,
): ExamCancellation {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showMessage, showError } = useSnackbar();
  const cancellation = useCancelExam(exam.id);

  async function requestCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('examDetail.cancellation.title', { title: exam.product.title }),
      message: t('examDetail.cancellation.message', {
        room: exam.room.name,
        date: formatFullDate(exam.startAt, exam.timezone),
      }),
      confirmLabel: t('examDetail.cancellation.action'),
      cancelLabel: t('examDetail.cancellation.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    cancellation.mutate(undefined, {
      onSuccess() {
        showMessage(t('examDetail.cancellation.done'));
        onCancelled?.();
      },
      onError: showError,
    });
  }

  return { isPending: cancellation.isPending, requestCancellation };
}
