import { useNavigation } from '@react-navigation/native';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import type { Schemas } from '../../services/api/types';
import { formatCalendarDate } from '../../utils/time';

interface NoEligibleCandidatesProps {
  voucher: Schemas['Voucher'];
}

export default function NoEligibleCandidates({ voucher }: NoEligibleCandidatesProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  if (voucher.assignment) {
    return (
      <EmptyState
        icon={TicketCheck}
        title={t('vouchers.assign.assigned.title')}
        message={t('vouchers.assign.assigned.message', { name: voucher.assignment.candidateName })}
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title={t('vouchers.assign.empty.title')}
      message={t('vouchers.assign.empty.message', {
        title: voucher.productTitle,
        date: formatCalendarDate(voucher.expiresAt),
      })}
    >
      <Button
        label={t('vouchers.assign.empty.action')}
        onPress={() => navigate('Tabs', { screen: 'Exams' }, { pop: true })}
      />
    </EmptyState>
  );
}
