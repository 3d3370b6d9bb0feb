import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import i18next from '../../i18n';
import { dismissQueueItems } from '../../services/sync/queueActions';
import type { QueueItem, RefusedItem } from '../../store/queueStore';
import { radii, spacing, useAppTheme } from '../../theme';
import { joinWithDots } from '../../utils/text';
import { formatTimeRange } from '../../utils/time';
import AttentionCard from './AttentionCard';
import {
  formatGroupName,
  formatRecordedTime,
  ICONS_BY_KIND,
  type ItemGroup,
} from './queueItemGroups';

const COLLAPSED_ITEM_COUNT = 5;

interface RefusalCardProps {
  group: ItemGroup<RefusedItem>;
}

function formatContent(item: QueueItem): string {
  const time = formatRecordedTime(item.recordedAt, item.timeZone);
  switch (item.kind) {
    case 'attendance':
      return i18next.t('sync.refusal.mark', {
        name: item.candidateName,
        attendance: i18next.t(`common.attendance.${item.attendance}`),
        time,
      });
    case 'incidentNote':
      return joinWithDots(time, item.text);
    case 'closeout':
      return joinWithDots(
        formatTimeRange(item.report.actualStart, item.report.actualEnd, item.timeZone),
        item.report.irregularities,
        item.report.incidentNotes,
      );
  }
}

export default function RefusalCard({ group }: RefusalCardProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const reportWrite = useQueueWrite();
  const [isExpanded, setIsExpanded] = useState(false);
  const [{ kind, examId, examTitle, refusal }] = group;
  const subject = formatGroupName(group);
  const isLateMark = kind === 'attendance' && refusal.code === 'exam_closed_out';
  const visibleItems = isExpanded ? group : group.slice(0, COLLAPSED_ITEM_COUNT);

  async function confirmAndDismiss(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.refusal.deleteTitle'),
      message: t('sync.refusal.deleteMessage', { subject, examTitle }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      reportWrite(dismissQueueItems(group));
    }
  }

  const actions = [
    visibleItems.length < group.length && {
      label: t('common.showMore'),
      onPress: () => setIsExpanded(true),
    },
    { label: t('sync.refusal.dismiss'), onPress: confirmAndDismiss },
    kind === 'closeout' && {
      label: t('sync.refusal.reopen'),
      onPress: () => navigation.navigate('Closeout', { examId }),
    },
  ].filter(action => action !== false);

  return (
    <AttentionCard
      icon={ICONS_BY_KIND[kind]}
      title={t('sync.refusal.title', { subject, count: group.length })}
      examTitle={examTitle}
      message={
        isLateMark ? t('sync.refusal.lateMark', { reason: refusal.message }) : refusal.message
      }
      actions={actions}
    >
      <View style={[styles.content, { backgroundColor: palette.surfaceVariant }]}>
        <AppText variant="small" selectable>
          {visibleItems.map(formatContent).join('\n')}
        </AppText>
      </View>
    </AttentionCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, borderRadius: radii.control },
});
