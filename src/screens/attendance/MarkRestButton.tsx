import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import ActionSheet from '../../components/ActionSheet';
import Button from '../../components/Button';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import type { Schemas } from '../../services/api/types';
import { markRemainingCandidates } from '../../services/sync/attendanceActions';
import type { MarkedAttendance } from '../../store/queueStore';
import { ATTENDANCE_OPTIONS } from './attendanceOptions';

interface MarkRestButtonProps {
  exam: Schemas['Exam'];
  unmarkedCount: number;
  style: StyleProp<ViewStyle>;
}

export default function MarkRestButton({
  exam,
  unmarkedCount,
  style,
}: MarkRestButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const reportWrite = useQueueWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmAndMark(attendance: MarkedAttendance): Promise<void> {
    const labels = { attendance: t(`common.attendance.${attendance}`) };
    const isConfirmed = await requestConfirmation({
      title: t('attendance.markRest.title', { ...labels, count: unmarkedCount }),
      message: t(isOnline ? 'attendance.markRest.message' : 'attendance.markRest.offlineMessage'),
      confirmLabel: t('attendance.markRest.confirm', labels),
    });
    if (isConfirmed) {
      reportWrite(markRemainingCandidates(exam, attendance), t('attendance.markRest.done', labels));
    }
  }

  return (
    <>
      <Button
        label={t(unmarkedCount > 0 ? 'attendance.markRest.open' : 'attendance.markRest.allMarked')}
        variant="secondary"
        isDisabled={unmarkedCount === 0}
        style={style}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        title={t('attendance.markRest.sheetTitle', { count: unmarkedCount })}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={ATTENDANCE_OPTIONS.map(({ attendance, icon }) => ({
          label: t('attendance.markRest.option', {
            attendance: t(`common.attendance.${attendance}`),
          }),
          icon,
          onPress: () => confirmAndMark(attendance),
        }))}
      />
    </>
  );
}
