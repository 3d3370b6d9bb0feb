import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';

interface OrderVouchersButtonProps {
  isCompact?: boolean;
}

export default function OrderVouchersButton({
  isCompact = false,
}: OrderVouchersButtonProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Button
      label={t(isCompact ? 'vouchers.order.shortTitle' : 'vouchers.order.title')}
      accessibilityLabel={t('vouchers.order.title')}
      icon={Plus}
      variant={isCompact ? 'contrast' : 'primary'}
      isCompact={isCompact}
      onPress={() => navigate('OrderVouchers', {})}
    />
  );
}
