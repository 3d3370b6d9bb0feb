import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import type { Schemas } from '../../services/api/types';
import { MAX_ORDER_QUANTITY } from './orderLimits';

/**
 * Returns a function that offers to order an exam's missing vouchers. It does nothing for a
 * `shortfallCount` of 0, and also works after the calling screen has unmounted.
 */
export function useShortfallPrompt(
  exam: Schemas['Exam'],
): (shortfallCount: number) => Promise<void> {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const requestConfirmation = useConfirmation();

  return async shortfallCount => {
    if (shortfallCount === 0) {
      return;
    }
    const quantity = Math.min(shortfallCount, MAX_ORDER_QUANTITY);
    const isConfirmed = await requestConfirmation({
      title: t('vouchers.shortfall.title', { count: shortfallCount }),
      message: t('vouchers.shortfall.message', { title: exam.product.title }),
      confirmLabel: t('vouchers.shortfall.order', { count: quantity }),
      cancelLabel: t('vouchers.shortfall.dismiss'),
    });
    if (isConfirmed) {
      navigate('OrderVouchers', { productId: exam.productId, quantity });
    }
  };
}
