import { useTranslation } from 'react-i18next';
import type { ConfirmOptions } from '../../components/ConfirmDialog';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useAssignExamVouchers } from '../../hooks/queries/useVoucherAssignment';
import { useVoucherAvailability } from '../../hooks/queries/useVouchers';
import { useActionState } from '../../hooks/useActionState';
import type { Schemas } from '../../services/api/types';
import { useShortfallPrompt } from './useShortfallPrompt';

interface ExamVoucherAssignment {
  availability: Schemas['VoucherAvailability'] | undefined;
  isPending: boolean;
  /** Asks for confirmation, assigns the available vouchers and offers to order the rest. */
  requestAssignment(confirmOptions: ConfirmOptions): Promise<void>;
}

/** Without `candidateIds`, the assignment covers all of the exam's candidates without a voucher. */
export function useExamVoucherAssignment(
  exam: Schemas['Exam'],
  candidateIds?: string[],
): ExamVoucherAssignment {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showMessage, showError } = useSnackbar();
  const showShortfallPrompt = useShortfallPrompt(exam);
  const { isDisabled } = useActionState(exam, 'assignVouchers');
  const availability = useVoucherAvailability(exam.id, !isDisabled).data;
  const assignment = useAssignExamVouchers(exam.id);

  function showResult({ assignedCount, shortfallCount }: Schemas['BulkAssignmentResult']): void {
    if (assignedCount > 0) {
      showMessage(t('vouchers.bulk.done', { count: assignedCount }));
    }
    void showShortfallPrompt(shortfallCount);
  }

  async function requestAssignment(confirmOptions: ConfirmOptions): Promise<void> {
    if (availability?.availableCount === 0) {
      await showShortfallPrompt(candidateIds?.length ?? availability.requiredCount);
    } else if (await requestConfirmation(confirmOptions)) {
      assignment.mutate({ candidateIds }, { onSuccess: showResult, onError: showError });
    }
  }

  return { availability, isPending: assignment.isPending, requestAssignment };
}
