import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { useServerTime } from '../../hooks/useServerTime';
import type { Schemas } from '../../services/api/types';
import { formatRemainingTime, getExtraTimeEndMs } from '../../utils/examStatus';
import { formatClockTime, MINUTE_MS } from '../../utils/time';

interface ExamClockCardProps {
  exam: Schemas['Exam'];
}

export default function ExamClockCard({ exam }: ExamClockCardProps): ReactElement {
  const { t } = useTranslation();
  const remainingTime = useServerTime(nowMs => formatRemainingTime(exam, nowMs));
  const elapsedMinutes = useServerTime(nowMs =>
    Math.floor((nowMs - Date.parse(exam.startAt)) / MINUTE_MS),
  );
  const extraTimeEndMs = getExtraTimeEndMs(exam);

  return (
    <Card isHighlighted>
      <Row justify="space-between" canWrap>
        <AppText variant="title" color="onHighlight">
          {remainingTime}
        </AppText>
        <AppText variant="caption" color="onHighlightSecondary">
          {t('exams.disabledReasons.registration_closed')}
        </AppText>
      </Row>
      <ProgressBar
        value={elapsedMinutes}
        max={exam.durationMin}
        label={t('examDetail.elapsedTime')}
        isOnHighlight
      />
      {extraTimeEndMs > Date.parse(exam.endAt) && (
        <AppText variant="caption" color="onHighlightSecondary">
          {t('examDetail.extraTimeEnds', { time: formatClockTime(extraTimeEndMs, exam.timezone) })}
        </AppText>
      )}
    </Card>
  );
}
