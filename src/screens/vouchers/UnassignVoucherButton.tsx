import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useUnassignVoucher } from '../../hooks/queries/useVoucherAssignment';
import { useAsyncAction } from '../../hooks/useAsyncAction';

interface UnassignVoucherButtonProps {
  voucherId: string;
  code: string;
  candidateName: string;
}

export default function UnassignVoucherButton({
  voucherId,
  code,
  candidateName,
}: UnassignVoucherButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, runAction } = useAsyncAction();
  const unassignVoucher = useUnassignVoucher(voucherId).mutateAsync;

  function requestUnassignment(): Promise<void> {
    return runAction({
      confirmation: {
        title: t('vouchers.unassign.title', { name: candidateName }),
        message: t('vouchers.unassign.message', { code }),
        confirmLabel: t('vouchers.unassign.action'),
        isDestructive: true,
      },
      execute: unassignVoucher,
      successMessage: t('vouchers.unassign.done'),
    });
  }

  return (
    <Button
      label={t('vouchers.unassign.action')}
      accessibilityLabel={t('vouchers.unassign.actionFor', { code })}
      variant="secondary"
      isCompact
      isLoading={isPending}
      onPress={requestUnassignment}
    />
  );
}
