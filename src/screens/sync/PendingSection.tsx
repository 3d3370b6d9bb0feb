import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { flushQueue } from '../../services/sync/queueActions';
import { isBlockedByConflict } from '../../services/sync/queueRules';
import { isPending, useQueueStore, type QueueItem } from '../../store/queueStore';
import { joinWithDots } from '../../utils/text';
import {
  formatGroupName,
  formatRecordedTime,
  groupItems,
  ICONS_BY_KIND,
  type ItemGroup,
} from './queueItemGroups';

export default function PendingSection(): ReactElement | null {
  const { t } = useTranslation();
  const { items, sendErrors } = useQueueStore();
  const [isRetrying, setIsRetrying] = useState(false);
  const pendingItems = items.filter(isPending);
  const hasSeveralExams = new Set(pendingItems.map(item => item.examId)).size > 1;

  async function retrySending(): Promise<void> {
    setIsRetrying(true);
    await flushQueue();
    setIsRetrying(false);
  }

  function getDelayReason(item: QueueItem): string | undefined {
    if (isBlockedByConflict(item, items)) {
      return t('sync.pending.blocked');
    }
    const message = sendErrors[item.examId];
    return message && t('sync.pending.lastError', { message });
  }

  function renderGroup(group: ItemGroup): ReactElement {
    const [item] = group;
    const time = formatRecordedTime(item.recordedAt, item.timeZone);
    const delayReason = getDelayReason(item);
    return (
      <ListRow
        key={item.operationId}
        title={formatGroupName(group)}
        subtitle={joinWithDots(
          hasSeveralExams && item.examTitle,
          t('sync.pending.savedAt', { time }),
        )}
        leading={<IconTile icon={ICONS_BY_KIND[item.kind]} tone="warning" />}
        trailing={delayReason ? null : <Badge label={t('sync.pending.badge')} tone="warning" />}
      >
        {delayReason ? (
          <AppText variant="small" tone="warning">
            {delayReason}
          </AppText>
        ) : null}
      </ListRow>
    );
  }

  if (pendingItems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('sync.pending.title')} />
      <ListCard>{groupItems(pendingItems).map(renderGroup)}</ListCard>
      {(isRetrying || pendingItems.some(item => sendErrors[item.examId])) && (
        <Button
          label={t('common.retry')}
          icon={RefreshCw}
          isLoading={isRetrying}
          onPress={retrySending}
        />
      )}
    </>
  );
}
