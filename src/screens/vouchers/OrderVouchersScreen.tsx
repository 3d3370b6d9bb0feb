import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormBoundary from '../../components/FormBoundary';
import { useProducts } from '../../hooks/queries/useProducts';
import type { ScreenProps } from '../../navigation/types';
import VoucherOrderForm from './VoucherOrderForm';

export default function OrderVouchersScreen({ route }: ScreenProps<'OrderVouchers'>): ReactElement {
  const { t } = useTranslation();
  const productsQuery = useProducts();

  return (
    <FormBoundary title={t('vouchers.order.title')} query={productsQuery}>
      {products => <VoucherOrderForm products={products} defaults={route.params} />}
    </FormBoundary>
  );
}
