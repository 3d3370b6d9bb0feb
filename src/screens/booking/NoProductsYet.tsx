import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { useProducts } from '../../hooks/queries/useProducts';

export default function NoProductsYet(): ReactElement {
  const { t } = useTranslation();
  const productsQuery = useProducts();

  return (
    <EmptyState
      icon={BookOpen}
      title={t('booking.noProduct.title')}
      message={t('booking.noProduct.message')}
    >
      <Button
        label={t('booking.noProduct.action')}
        isCompact
        isLoading={productsQuery.isFetching}
        onPress={productsQuery.refetch}
      />
    </EmptyState>
  );
}
