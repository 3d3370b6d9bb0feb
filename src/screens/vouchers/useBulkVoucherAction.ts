import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionSheet';
import { useExamAction } from '../../hooks/useExamAction';
import i18next from '../../i18n';
import type { Schemas } from '../../services/api/types';
import { useExamVoucherAssignment } from './useExamVoucherAssignment';

function formatDescription(availability: Schemas['VoucherAvailability']): string {
  return availability.requiredCount === 0
    ? i18next.t('vouchers.bulk.noneRequired')
    : i18next.t('vouchers.bulk.description', availability);
}

export function useBulkVoucherAction(exam: Schemas['Exam']): MenuAction | null {
  const { t } = useTranslation();
  const { availability, isPending, requestAssignment } = useExamVoucherAssignment(exam);
  const description = availability && formatDescription(availability);

  return useExamAction(exam, 'assignVouchers', {
    label: t('vouchers.bulk.action'),
    description,
    icon: Ticket,
    isDisabled: isPending || availability?.requiredCount === 0,
    onPress: () =>
      requestAssignment({
        title: t('vouchers.bulk.title'),
        message: [description, t('vouchers.bulk.message')].filter(Boolean).join('\n\n'),
        confirmLabel: t('vouchers.bulk.action'),
      }),
  });
}
