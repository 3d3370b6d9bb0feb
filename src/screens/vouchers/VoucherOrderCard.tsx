import type { LucideIcon } from 'lucide-react-native';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconLabel from '../../components/IconLabel';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import type { Schemas } from '../../services/api/types';
import type { Tone } from '../../theme';
import { joinWithDots } from '../../utils/text';
import { formatFullDate } from '../../utils/time';

const STYLES_BY_STATUS: Record<Schemas['VoucherOrderStatus'], { tone: Tone; icon: LucideIcon }> = {
  submitted: { tone: 'warning', icon: Package },
  fulfilled: { tone: 'success', icon: PackageCheck },
  rejected: { tone: 'danger', icon: PackageX },
};

interface VoucherOrderCardProps {
  order: Schemas['VoucherOrder'];
  timeZone: string;
}

export default function VoucherOrderCard({ order, timeZone }: VoucherOrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = STYLES_BY_STATUS[order.status];

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column flex={1}>
          <AppText variant="bodyStrong">{order.productTitle}</AppText>
          <AppText variant="small" color="textSecondary">
            {joinWithDots(formatFullDate(order.createdAt, timeZone), order.createdByName)}
          </AppText>
        </Column>
      </Row>
      <Row justify="space-between" canWrap>
        <IconLabel
          icon={Ticket}
          label={t('vouchers.voucherCount', { count: order.quantity })}
          variant="label"
          color="text"
        />
        <Badge label={t(`vouchers.orders.statuses.${order.status}`)} tone={tone} />
      </Row>
      {order.status === 'rejected' && (
        <Notice tone="neutral" message={order.rejectionReason ?? t('vouchers.orders.noReason')} />
      )}
    </Card>
  );
}
