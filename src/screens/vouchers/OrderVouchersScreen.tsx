import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormBoundary from '../../components/FormBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useProducts } from '../../hooks/queries/useProducts';
import type { ScreenProps } from '../../navigation/types';
import NoProductsYet from '../booking/NoProductsYet';
import VoucherOrderForm from './VoucherOrderForm';

export default function OrderVouchersScreen({ route }: ScreenProps<'OrderVouchers'>): ReactElement {
  const { t } = useTranslation();
  const productsQuery = useProducts();

  return (
    <FormBoundary title={t('vouchers.order.title')} query={productsQuery}>
      {products =>
        products.length > 0 ? (
          <VoucherOrderForm products={products} defaults={route.params} />
        ) : (
          <ScreenLayout title={t('vouchers.order.title')}>
            <ScreenScrollView>
              <NoProductsYet />
            </ScreenScrollView>
          </ScreenLayout>
        )
      }
    </FormBoundary>
  );
}
