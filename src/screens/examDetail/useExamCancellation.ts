import { useTranslation } from 'react-i18next';
import { useCancelExam } from '../../hooks/queries/useExams';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Schemas } from '../../services/api/types';
import { formatFullDate } from '../../utils/time';

interface ExamCancellation {
  isPending: boolean;
  /** Asks for confirmation, then cancels the exam. */
  requestCancellation(): Promise<void>;
}

export function useExamCancellation(
  exam: Schemas['Exam'],
  openRebooking?: () => void,
): ExamCancellation {
  const { t } = useTranslation();
  const { isPending, runAction } = useAsyncAction();
  const cancelExam = useCancelExam(exam.id).mutateAsync;

  function requestCancellation(): Promise<void> {
    return runAction({
      confirmation: {
        title: t('examDetail.cancellation.title', { title: exam.product.title }),
        message: t('examDetail.cancellation.message', {
          room: exam.room.name,
          date: formatFullDate(exam.startAt, exam.timezone),
        }),
        confirmLabel: t(`examDetail.cancellation.${openRebooking ? 'rebook' : 'action'}`),
        cancelLabel: t('examDetail.cancellation.keep'),
        isDestructive: true,
      },
      async execute() {
        await cancelExam();
        openRebooking?.();
      },
      successMessage: t('examDetail.cancellation.done'),
    });
  }

  return { isPending, requestCancellation };
}
