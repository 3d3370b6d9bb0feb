import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import ScreenLayout from '../../components/ScreenLayout';
import { useExpiringVouchers, useVoucherCounts } from '../../hooks/queries/useVouchers';
import { useMembership } from '../../hooks/useMembership';
import VoucherList from './VoucherList';

export default function ExpiringVouchersScreen(): ReactElement {
  const { t } = useTranslation();
  const { center } = useMembership();
  const vouchersQuery = useExpiringVouchers(center.id);
  const counts = useVoucherCounts(center.id).data;

  return (
    <ScreenLayout title={t('vouchers.expiring.title')} subtitle={t('vouchers.expiring.subtitle')}>
      <VoucherList
        query={vouchersQuery}
        counts={counts}
        filter="expiring"
        header={
          vouchersQuery.data?.length ? <Notice message={t('vouchers.expiring.hint')} /> : null
        }
        emptyState={
          <EmptyState
            icon={CalendarCheck}
            title={t('vouchers.expiring.empty.title')}
            message={t('vouchers.expiring.empty.message')}
          />
        }
      />
    </ScreenLayout>
  );
}
