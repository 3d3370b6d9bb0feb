import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/SwitchRow';
import { useVoucherAvailability } from '../../hooks/queries/useVouchers';
import { useActionState } from '../../hooks/useActionState';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';

interface AssignVouchersSwitchProps {
  exam: Schemas['Exam'];
  /** The number of candidates who are about to be invited. */
  candidateCount: number;
  value: boolean;
  onChange(value: boolean): void;
}

function formatAvailability(availableCount: number, requiredCount: number): string {
  if (availableCount === 0) {
    return i18next.t('vouchers.availability.none');
  }
  return availableCount < requiredCount
    ? i18next.t('vouchers.availability.insufficient', { availableCount, requiredCount })
    : i18next.t('vouchers.availability.sufficient', { availableCount });
}

export default function AssignVouchersSwitch({
  exam,
  candidateCount,
  ...switchProps
}: AssignVouchersSwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const { isDisabled } = useActionState(exam, 'assignVouchers');
  const availability = useVoucherAvailability(exam.id, !isDisabled).data;

  if (isDisabled) {
    return null;
  }
  return (
    <SwitchRow
      title={t('vouchers.bulk.action')}
      subtitle={availability && formatAvailability(availability.availableCount, candidateCount)}
      {...switchProps}
    />
  );
}
