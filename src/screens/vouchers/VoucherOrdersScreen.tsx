import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListSkeleton from '../../components/ListSkeleton';
import PagedList from '../../components/PagedList';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import { useVoucherOrders } from '../../hooks/queries/useVoucherOrders';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../navigation/types';
import OrderVouchersButton from './OrderVouchersButton';
import VoucherOrderCard from './VoucherOrderCard';

export default function VoucherOrdersScreen({
  navigation,
}: ScreenProps<'VoucherOrders'>): ReactElement {
  const { t } = useTranslation();
  const { center } = useMembership();
  const ordersQuery = useVoucherOrders(center.id);

  return (
    <ScreenLayout
      title={t('vouchers.orders.title')}
      subtitle={center.name}
      action={
        <IconButton
          icon={Plus}
          label={t('vouchers.order.title')}
          onPress={() => navigation.navigate('OrderVouchers', {})}
        />
      }
    >
      <QueryBoundary query={ordersQuery} skeleton={<ListSkeleton variant="cards" />}>
        {orders => (
          <PagedList
            query={ordersQuery}
            data={orders}
            hasGaps
            ListEmptyComponent={
              <EmptyState
                icon={Package}
                title={t('vouchers.orders.empty.title')}
                message={t('vouchers.orders.empty.message')}
              >
                <OrderVouchersButton />
              </EmptyState>
            }
            renderItem={({ item }) => <VoucherOrderCard order={item} timeZone={center.timezone} />}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
