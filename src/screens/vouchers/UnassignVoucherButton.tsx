import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useUnassignVoucher } from '../../hooks/queries/useVoucherAssignment';

interface UnassignVoucherButtonProps {
  voucherId: string;
  code: string;
  candidateName: string;
  isDisabled?: boolean;
}

export default function UnassignVoucherButton({
  voucherId,
  code,
  candidateName,
  isDisabled,
}: UnassignVoucherButtonProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showMessage, showError } = useSnackbar();
  const unassignment = useUnassignVoucher(voucherId);

  async function requestUnassignment(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('vouchers.unassign.title', { name: candidateName }),
      message: t('vouchers.unassign.message', { code }),
      confirmLabel: t('vouchers.unassign.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unassignment.mutateAsync();
      showMessage(t('vouchers.unassign.done'));
    }
  }

  return (
    <Button
      label={t('vouchers.unassign.action')}
      accessibilityLabel={t('vouchers.unassign.actionFor', { code })}
      variant="secondary"
      isCompact
      isDisabled={isDisabled}
      isLoading={unassignment.isPending}
      onPress={() => requestUnassignment().catch(showError)}
    />
  );
}
