import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { useExam } from '../../hooks/queries/useExams';
import { useRoster } from '../../hooks/queries/useRoster';
import { useServerTime } from '../../hooks/useServerTime';
import type { Schemas } from '../../services/api/types';
import { radii, spacing, useAppTheme } from '../../theme';
import { countAttendance } from '../../utils/attendance';
import { formatRemainingTime } from '../../utils/examStatus';
import { joinWithDots } from '../../utils/text';
import { formatExamDate, formatTimeRange } from '../../utils/time';
import ExamCard from './ExamCard';

interface StartedExamCardProps {
  summary: Schemas['ExamSummary'];
  timeZone: string;
}

export default function StartedExamCard({ summary, timeZone }: StartedExamCardProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const navigation = useNavigation();
  const examId = summary.id;
  const exam = useExam(examId).data;
  const roster = useRoster(examId).data;
  const remainingTime = useServerTime(nowMs => exam && formatRemainingTime(exam, nowMs));
  const date = useServerTime(nowMs => formatExamDate(summary.startAt, timeZone, nowMs));

  if (!exam || !roster) {
    return <ExamCard exam={summary} timeZone={timeZone} />;
  }

  const canMarkAttendance = exam.actionWindows.markAttendance !== undefined;
  const markedCount = roster.length - countAttendance(roster).unknown;
  const progressLabel = t('exams.markedCount', { markedCount, candidateCount: roster.length });
  const openExam = (): void => navigation.navigate('ExamDetail', { examId });

  return (
    <Card isHighlighted>
      <Touchable onPress={openExam}>
        <Row justify="space-between" canWrap style={styles.statusRow}>
          <Row>
            <View style={[styles.dot, { backgroundColor: palette.accent }]} />
            <AppText variant="caption" color="accent">
              {t(exam.needsProctor ? 'exams.needsProctor' : 'exams.pinned.inProgress')}
            </AppText>
          </Row>
          <AppText variant="caption" color="onHighlightSecondary">
            {remainingTime}
          </AppText>
        </Row>
        <AppText variant="heading" color="onHighlight">
          {exam.product.title}
        </AppText>
        <AppText variant="small" color="onHighlightSecondary">
          {joinWithDots(
            date !== t('time.today') && date,
            formatTimeRange(exam.startAt, exam.endAt, timeZone),
            exam.room.name,
            canMarkAttendance && progressLabel,
          )}
        </AppText>
      </Touchable>
      {canMarkAttendance && (
        <ProgressBar value={markedCount} max={roster.length} label={progressLabel} isOnHighlight />
      )}
      {canMarkAttendance && markedCount < roster.length ? (
        <Button
          label={t(
            markedCount === 0 ? 'exams.pinned.startAttendance' : 'exams.pinned.continueAttendance',
          )}
          isCompact
          onPress={() => navigation.navigate('Attendance', { examId })}
        />
      ) : (
        <Button label={t('exams.pinned.open')} isCompact onPress={openExam} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  statusRow: { marginBottom: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});
