import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import type { Schemas } from '../../services/api/types';

interface VoucherListHeaderProps {
  counts: Schemas['VoucherCounts'] | undefined;
}

export default function VoucherListHeader({ counts }: VoucherListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { expiring: expiringCount = 0, submittedOrderCount = 0 } = counts ?? {};

  return (
    <>
      {expiringCount > 0 && (
        <Notice
          tone="warning"
          message={t('vouchers.expiring.notice', { count: expiringCount })}
          onPress={() => navigate('ExpiringVouchers')}
        />
      )}
      <ListCard>
        <ListRow
          title={t('vouchers.orders.title')}
          subtitle={
            submittedOrderCount > 0
              ? t('vouchers.orders.submittedCount', { count: submittedOrderCount })
              : t('vouchers.orders.hint')
          }
          leading={<IconTile icon={Package} tone="info" />}
          onPress={() => navigate('VoucherOrders')}
        />
      </ListCard>
    </>
  );
}
