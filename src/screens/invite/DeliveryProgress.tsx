import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconLabel from '../../components/IconLabel';
import ProgressBar from '../../components/ProgressBar';

interface DeliveryProgressProps {
  pendingCount: number;
}

export default function DeliveryProgress({ pendingCount }: DeliveryProgressProps): ReactElement {
  const { t } = useTranslation();
  const [maxPendingCount, setMaxPendingCount] = useState(pendingCount);
  if (pendingCount > maxPendingCount) {
    setMaxPendingCount(pendingCount);
  }
  const label = t('invite.delivery.pending', { count: pendingCount });

  return (
    <Card>
      <IconLabel icon={Send} label={label} variant="label" color="text" />
      <ProgressBar value={maxPendingCount - pendingCount} max={maxPendingCount} label={label} />
      <AppText variant="caption" color="textSecondary">
        {t('invite.delivery.pendingHint')}
      </AppText>
    </Card>
  );
}
