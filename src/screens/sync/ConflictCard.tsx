import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExam } from '../../hooks/queries/useExams';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { overrideConflict } from '../../services/sync/attendanceActions';
import { dismissQueueItems } from '../../services/sync/queueActions';
import type { ConflictingMark } from '../../store/queueStore';
import AttentionCard from './AttentionCard';
import { formatRecordedTime } from './queueItemGroups';

interface ConflictCardProps {
  mark: ConflictingMark;
}

export default function ConflictCard({ mark }: ConflictCardProps): ReactElement {
  const { t } = useTranslation();
  const reportWrite = useQueueWrite();
  const { candidateName: name, conflict, timeZone } = mark;
  const examStatus = useExam(mark.examId).data?.status;
  // After the closeout, the server refuses the mark and mails it to the manager.
  const overrideKey =
    examStatus === 'closed_out' || examStatus === 'completed' ? 'lateOverride' : 'override';
  const time = formatRecordedTime(mark.recordedAt, timeZone);
  const message =
    conflict.recordedByName && conflict.recordedAt
      ? t('sync.conflict.message', {
          time,
          otherName: conflict.recordedByName,
          otherTime: formatRecordedTime(conflict.recordedAt, timeZone),
        })
      : t('sync.conflict.messageWithoutAuthor', { time });

  return (
    <AttentionCard
      icon={GitCompareArrows}
      title={t('sync.conflict.title', { name })}
      examTitle={mark.examTitle}
      message={message}
      actions={[
        {
          label: t('sync.conflict.keep'),
          accessibilityLabel: t('sync.conflict.keepLabel', { name }),
          onPress: () => reportWrite(dismissQueueItems([mark]), t('sync.conflict.kept', { name })),
        },
        {
          label: t(`sync.conflict.${overrideKey}.action`),
          accessibilityLabel: t(`sync.conflict.${overrideKey}.label`, { name }),
          onPress: () =>
            reportWrite(overrideConflict(mark), t(`sync.conflict.${overrideKey}.done`, { name })),
        },
      ]}
    />
  );
}
